import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanSummary } from '@/components/plan/PlanSummary';
import { Footnote } from '@/components/ui/Footnote';
import { Text } from '@/components/ui/Text';
import { useHelpNumbers } from '@/hooks/useHelpNumbers';
import { useSession } from '@/hooks/useSession';
import { US_HELP_NUMBERS } from '@/services/helpNumbers';
import { spacing } from '@/theme';
import { CallCard } from './CallCard';

interface HelpContentProps {
    /** Adds the program's phone and the member's plan for a signed-in user. False while locked. */
    hasPrivateContent: boolean;
}

/** Needs no connection, signed-in user or navigator. The parent scrolls it. */
export function HelpContent({ hasPrivateContent }: HelpContentProps): ReactElement {
    const { crisisPhone, emergencyPhone } = useHelpNumbers();
    const { currentUser } = useSession();
    const visibleUser = hasPrivateContent ? currentUser : null;

    return (
        <>
            <View style={styles.introduction}>
                <Text variant="title" role="heading">
                    You don’t have to do this alone
                </Text>
                <Text color="secondary">You can talk to someone right now.</Text>
            </View>
            <CallCard
                isPrimary
                icon="heart"
                title="Crisis line"
                description={
                    crisisPhone === US_HELP_NUMBERS.crisisPhone
                        ? 'US number. Free, day and night.'
                        : 'When you need someone to talk to.'
                }
                phoneNumber={crisisPhone}
            />
            <CallCard
                icon="medkit"
                title="Emergency"
                description={`${emergencyPhone === US_HELP_NUMBERS.emergencyPhone ? 'US number. ' : ''}If anyone is in danger.`}
                phoneNumber={emergencyPhone}
            />
            {visibleUser?.organization.programPhone ? (
                <CallCard
                    icon="people"
                    title={visibleUser.organization.name}
                    description="Your program’s phone."
                    phoneNumber={visibleUser.organization.programPhone}
                />
            ) : null}
            {visibleUser?.user.role === 'member' && <PlanSummary />}
            <Footnote
                icon="information-circle-outline"
                text="Handrail is not an emergency service or medical care."
            />
        </>
    );
}

const styles = StyleSheet.create({
    introduction: { gap: spacing.xs, paddingVertical: spacing.xs },
});
