import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { fontScaleLimits, iconSizes, spacing, useIsCompactLayout } from '@/theme';
import type { TabParamList } from './types';

interface TabBarItemProps {
    name: keyof TabParamList;
    badgeCount: number;
    isSelected: boolean;
    onPress: () => void;
}

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
    Home: { selected: 'home', unselected: 'home-outline' },
    History: { selected: 'stats-chart', unselected: 'stats-chart-outline' },
    Journal: { selected: 'book', unselected: 'book-outline' },
    Messages: { selected: 'chatbubble', unselected: 'chatbubble-outline' },
    Roster: { selected: 'people', unselected: 'people-outline' },
    Alerts: { selected: 'alert-circle', unselected: 'alert-circle-outline' },
    Inbox: { selected: 'chatbubbles', unselected: 'chatbubbles-outline' },
    People: { selected: 'person-add', unselected: 'person-add-outline' },
};

export function TabBarItem({
    name,
    badgeCount,
    isSelected,
    onPress,
}: TabBarItemProps): ReactElement {
    const isCompact = useIsCompactLayout();
    const color = isSelected ? 'accent' : 'tertiary';
    const badgeNoun = name === 'Alerts' ? 'open' : 'unread';
    return (
        <Touchable
            role="tab"
            label={badgeCount > 0 ? `${name}, ${badgeCount} ${badgeNoun}` : name}
            aria-selected={isSelected}
            onPress={onPress}
            style={styles.item}
        >
            <View>
                <Icon
                    name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
                    size={iconSizes.lg}
                    color={color}
                />
                <CountBadge count={badgeCount} style={styles.badge} />
            </View>
            <Text
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={isCompact && styles.compactLabel}
                maxFontSizeMultiplier={fontScaleLimits.bar}
            >
                {name}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    item: {
        flex: 1,
        alignItems: 'center',
        paddingHorizontal: spacing.xxs,
        paddingTop: spacing.sm,
        paddingBottom: spacing.xs,
    },
    compactLabel: { fontSize: 11, letterSpacing: -0.2 },
    badge: { position: 'absolute', top: -spacing.xs, left: spacing.lg },
});
