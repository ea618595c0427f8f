import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { spacing, useIsCompactLayout } from '@/theme';

const PLAN_TILE = {
    label: 'Recovery plan',
    icon: 'map-outline',
    tone: 'success',
    screen: 'Plan',
} as const;
const PLACE_TILE = {
    label: 'Share a place',
    icon: 'location-outline',
    tone: 'notice',
    screen: 'PlaceCheckIn',
} as const;

export function HomeTiles(): ReactElement {
    const navigation = useNavigation();
    const { placeCheckinEnabled } = useCurrentUser().organization;
    const isStacked = useIsCompactLayout();
    const tiles = placeCheckinEnabled ? [PLAN_TILE, PLACE_TILE] : [PLAN_TILE];
    return (
        <View style={[styles.tiles, !isStacked && styles.horizontal]}>
            {tiles.map(({ label, icon, tone, screen }) => (
                <Card
                    key={screen}
                    label={label}
                    onPress={() => navigation.navigate(screen)}
                    style={[styles.tile, !isStacked && styles.fill]}
                >
                    <IconCircle icon={icon} tone={tone} size={34} />
                    <Text variant="link" color="primary" style={styles.fill}>
                        {label}
                    </Text>
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tiles: { gap: spacing.md },
    horizontal: { flexDirection: 'row' },
    tile: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
    fill: { flex: 1 },
});
