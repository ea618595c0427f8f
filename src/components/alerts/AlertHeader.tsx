import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Decoration } from '@/components/ui/Decoration';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { spacing, useIsCompactLayout } from '@/theme';
import { formatTimeAgo } from '@/utils/dateFormat';
import { ALERT_APPEARANCES } from './alertAppearances';

interface AlertHeaderProps {
    alert: Schemas['Alert'];
}

export function AlertHeader({ alert }: AlertHeaderProps): ReactElement {
    const now = useNow();
    const isStacked = useIsCompactLayout();
    const pill = <Pill {...ALERT_APPEARANCES[alert.type]} />;
    return (
        <View style={styles.header}>
            <View style={styles.row}>
                <Decoration>
                    <Avatar name={alert.memberName} size={40} />
                </Decoration>
                <View style={styles.text}>
                    <Text variant="cardTitle" numberOfLines={2}>
                        {alert.memberName}
                    </Text>
                    <Text variant="secondary">{formatTimeAgo(alert.lastOccurredAt, now)}</Text>
                </View>
                {!isStacked && pill}
            </View>
            {isStacked && pill}
        </View>
    );
}

const styles = StyleSheet.create({
    text: { flex: 1 },
    header: { gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
