import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientCard } from '@/components/sobriety/GradientCard';
import { SoberDayCard } from '@/components/sobriety/SoberDayCard';
import { SobrietySyncStatus } from '@/components/sobriety/SobrietySyncStatus';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import type { Sobriety } from '@/hooks/queries/useSobriety';
import { useClockValue } from '@/hooks/useClockValue';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { radii, spacing } from '@/theme';
import { formatGreeting } from '@/utils/greeting';

interface SobrietySectionProps {
    sobriety: Sobriety;
}

const CARD_HEIGHT = 164;

export function SobrietySection({ sobriety }: SobrietySectionProps): ReactElement {
    const navigation = useNavigation();
    const { displayName } = useCurrentUser().user;
    const greeting = useClockValue((now) => formatGreeting(displayName, now));
    const { query, periods } = sobriety;
    const currentPeriod = periods.at(-1);

    if (currentPeriod) {
        return (
            <>
                <SoberDayCard
                    startDate={currentPeriod.startDate}
                    title={greeting}
                    onPress={() => navigation.navigate('Sobriety')}
                />
                <SobrietySyncStatus sobriety={sobriety} />
            </>
        );
    }
    if (query.isPending) {
        return (
            <SkeletonGroup>
                <Skeleton height={CARD_HEIGHT} radius={radii.hero} />
            </SkeletonGroup>
        );
    }
    // Without the server's list, "Set start date" could overwrite a date that already exists.
    const hasNoDate = query.data !== undefined;
    return (
        <GradientCard>
            <View style={styles.prompt}>
                <Text variant="heading" color="onFill" numberOfLines={3}>
                    {greeting}
                </Text>
                <Text color="onFill">
                    {hasNoDate
                        ? 'Choose the day you started, and we’ll count each one with you.'
                        : 'Your day count will show here once it has loaded.'}
                </Text>
                {hasNoDate && (
                    <Button
                        label="Set start date"
                        variant="surface"
                        size="compact"
                        icon="calendar-outline"
                        onPress={() => navigation.navigate('SobrietyForm', { mode: 'set' })}
                        style={styles.button}
                    />
                )}
            </View>
        </GradientCard>
    );
}

const styles = StyleSheet.create({
    prompt: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs },
    button: { marginTop: spacing.sm },
});
