import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CopingStepsExcerpt } from '@/components/plan/CopingStepsExcerpt';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { CheckInItem } from '@/hooks/queries/useCheckIns';
import type { SyncState } from '@/outbox/types';
import { spacing, useIsCompactLayout } from '@/theme';

interface SupportCardProps {
    checkIn: CheckInItem;
}

const DELIVERY_MESSAGES: Record<SyncState, string> = {
    synced: 'Your care team has your check-in. They may not see it right away.',
    pending: 'Your check-in is saved on this phone, but your care team doesn’t have it yet.',
    failed: 'Your check-in couldn’t be sent, so your care team doesn’t have it.',
};

export function SupportCard({ checkIn }: SupportCardProps): ReactElement {
    const navigation = useNavigation();
    const isStacked = useIsCompactLayout();
    const buttonStyle = !isStacked && styles.fill;
    return (
        <Card>
            <View style={styles.text}>
                <Text variant="cardTitle" role="heading">
                    {`That sounds like a hard ${checkIn.kind === 'daily' ? 'day' : 'week'}`}
                </Text>
                <Text variant="secondary">{DELIVERY_MESSAGES[checkIn.syncState]}</Text>
            </View>
            <CopingStepsExcerpt />
            <View style={[styles.actions, !isStacked && styles.horizontal]}>
                <Button
                    label="Message my team"
                    size="compact"
                    onPress={() => navigation.navigate('MemberTabs', { screen: 'Messages' })}
                    style={buttonStyle}
                />
                <Button
                    label="Get help now"
                    size="compact"
                    variant="secondary"
                    onPress={() => navigation.navigate('Help')}
                    style={buttonStyle}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    text: { gap: spacing.xs },
    actions: { gap: spacing.sm },
    horizontal: { flexDirection: 'row' },
    fill: { flex: 1, paddingHorizontal: spacing.sm },
});
