import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { InlineError } from '@/components/ui/InlineError';
import { useEndPlaceSession } from '@/hooks/mutations/useEndPlaceSession';
import { useOwnPlace } from '@/hooks/queries/useOwnPlace';
import { getErrorMessage } from '@/utils/errorMessages';
import { PendingCheckOutBanner } from './PendingCheckOutBanner';

export function PlaceBanner(): ReactElement | null {
    const { activeSession, isCheckOutPending } = useOwnPlace();
    const checkOut = useEndPlaceSession();

    if (activeSession === null) {
        return isCheckOutPending ? <PendingCheckOutBanner /> : null;
    }
    return (
        <>
            <Banner
                icon="location"
                title={`At ${activeSession.label}`}
                message="Shared with your care team"
                action={{
                    label: 'Check out',
                    isLoading: checkOut.isPending,
                    onPress: () => checkOut.mutate(activeSession.id),
                }}
            />
            {checkOut.isError && <InlineError message={getErrorMessage(checkOut.error)} />}
        </>
    );
}
