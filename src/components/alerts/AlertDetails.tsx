import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Footnote } from '@/components/ui/Footnote';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useToday } from '@/hooks/useToday';
import { createThemedStyles, radii, spacing } from '@/theme';
import { formatDateTime } from '@/utils/dateFormat';
import { describeAlert, formatResolution } from './alertText';

interface AlertDetailsProps {
    alert: Schemas['Alert'];
}

/** The values that caused an alert, and what staff have done about it. */
export function AlertDetails({ alert }: AlertDetailsProps): ReactElement {
    const styles = useStyles();
    const now = useNow();
    const { summary, detail } = describeAlert(alert, useToday());
    const acknowledgedBy = alert.acknowledgedByName ?? 'a former staff member';
    return (
        <View style={styles.details}>
            <View style={styles.values}>
                <Text color="secondary">{summary}</Text>
                {detail ? <Text variant="caption">{detail}</Text> : null}
            </View>
            {alert.note ? (
                <View style={styles.note}>
                    <Text selectable>{alert.note}</Text>
                </View>
            ) : null}
            {alert.acknowledgedAt !== null && (
                <Footnote
                    icon="eye-outline"
                    text={`Acknowledged by ${acknowledgedBy} · ${formatDateTime(alert.acknowledgedAt, now)}`}
                />
            )}
            {alert.resolvedAt !== null && (
                <Footnote
                    icon="checkmark-circle-outline"
                    text={`${formatResolution(alert)} · ${formatDateTime(alert.resolvedAt, now)}`}
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    details: { gap: spacing.sm },
    values: { gap: spacing.xxs },
    note: {
        padding: spacing.md,
        borderRadius: radii.control,
        backgroundColor: colors.elevatedBackground,
    },
}));
