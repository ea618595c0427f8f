import type { ReactElement } from 'react';
import { CheckInForm } from '@/components/checkIns/CheckInForm';
import { useToast } from '@/components/ui/useToast';
import { useCheckIns } from '@/hooks/queries/useCheckIns';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { StackScreenProps } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';

export function CheckInFormScreen({
    navigation,
    route,
}: StackScreenProps<'CheckInForm'>): ReactElement {
    const { kind } = route.params;
    const { haptics } = useServices();
    const showToast = useToast();
    const { query, checkIns } = useCheckIns(useCurrentUser().user.id);

    function returnHome(): void {
        haptics.playSuccess();
        showToast('Check-in saved');
        // Home, wherever the form was opened, because the support card appears there.
        navigation.navigate('MemberTabs', { screen: 'Home' }, { pop: true });
    }

    return (
        <CheckInForm
            // The form never waits for the list. It remounts with the saved values when that
            // arrives, and its draft restores whatever was entered in the meantime. A tap on the
            // reminder changes the `kind` of an open weekly form, whose answers must not carry over.
            key={`${kind}.${query.data === undefined ? 'loading' : 'loaded'}`}
            kind={kind}
            checkIns={checkIns}
            onSaved={returnHome}
        />
    );
}
