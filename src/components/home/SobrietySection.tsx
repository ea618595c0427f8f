import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GradientCard } from '@/components/sobriety/GradientCard';
import { SoberDayCard } from '@/components/sobriety/SoberDayCard';
import { SobrietySyncStatus } from '@/components/sobriety/SobrietySyncStatus';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Sobriety } from '@/hooks/queries/useSobriety';
import { useClockValue } from '@/hooks/useClockValue';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { createThemedStyles, radii, spacing } from '@/theme';
import { formatGreeting } from '@/utils/greeting';

interface SobrietySectionProps {
    sobriety: Sobriety;
}

const CARD_HEIGHT = 164;

export function SobrietySection({ sobriety }: SobrietySectionProps): ReactElement {
    const styles = useStyles();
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
                    <Touchable
                        label="Set start date"
                        onPress={() => navigation.navigate('SobrietyForm', { mode: 'set' })}
                        style={styles.button}
                    >
                        <Text variant="link" style={styles.buttonLabel}>
                            Set start date
                        </Text>
                    </Touchable>
                )}
            </View>
        </GradientCard>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    prompt: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs },
    // White in both themes, because the gradient does not change with the theme.
    button: {
        justifyContent: 'center',
        marginTop: spacing.sm,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.control,
        backgroundColor: colors.onFillText,
    },
    buttonLabel: { color: colors.soberCardEnd },
}));
