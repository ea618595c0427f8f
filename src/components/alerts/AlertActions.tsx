import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { useToast } from '@/components/ui/useToast';
import { getConflictingAlert, useUpdateAlert } from '@/hooks/mutations/useUpdateAlert';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';
import { getErrorMessage } from '@/utils/errorMessages';
import { ALERT_APPEARANCES } from './alertAppearances';
import { formatResolution } from './alertText';

interface AlertActionsProps {
    alert: Schemas['Alert'];
    onResolve: () => void;
}

const ERROR_MESSAGES = { alert_changed: 'This has happened again. Check the new details.' };

export function AlertActions({ alert, onResolve }: AlertActionsProps): ReactElement {
    const navigation = useNavigation();
    const { haptics } = useServices();
    const showToast = useToast();
    const mutation = useUpdateAlert(alert);
    const subject = `${alert.memberName}, ${ALERT_APPEARANCES[alert.type].label}`;

    async function acknowledgeAlert(): Promise<void> {
        try {
            await mutation.mutateAsync({ status: 'acknowledged' });
            haptics.playSuccess();
            showToast('Alert acknowledged');
        } catch (error) {
            // A resolved alert leaves the list, and takes this card's inline error with it.
            const currentAlert = getConflictingAlert(error);
            if (currentAlert?.status === 'resolved') {
                showToast(`${formatResolution(currentAlert)} a moment ago`);
            }
        }
    }

    return (
        <>
            {mutation.isError && alert.status === 'open' && (
                <InlineError
                    message={getErrorMessage(mutation.error, ERROR_MESSAGES)}
                    onRetry={() => void acknowledgeAlert()}
                />
            )}
            <View style={styles.actions}>
                {alert.status === 'open' && (
                    <Button
                        label="Acknowledge"
                        accessibilityLabel={`Acknowledge: ${subject}`}
                        size="compact"
                        isLoading={mutation.isPending}
                        onPress={() => void acknowledgeAlert()}
                        style={styles.button}
                    />
                )}
                <View style={styles.secondaryActions}>
                    <Button
                        label="Resolve"
                        accessibilityLabel={`Resolve: ${subject}`}
                        variant="secondary"
                        size="compact"
                        onPress={onResolve}
                        style={styles.button}
                    />
                    <IconButton
                        icon="chatbubble-outline"
                        label={`Message ${alert.memberName}`}
                        variant="secondary"
                        onPress={() =>
                            navigation.navigate('Conversation', { memberId: alert.memberId })
                        }
                    />
                </View>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    secondaryActions: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
