import type { ReactElement } from 'react';
import { FormFrame } from '@/components/layout/FormFrame';
import { StackFrame } from '@/components/layout/StackFrame';
import { PlaceForm } from '@/components/place/PlaceForm';
import { PlaceSessionCard } from '@/components/place/PlaceSessionCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { InlineError } from '@/components/ui/InlineError';
import { useEndPlaceSession } from '@/hooks/mutations/useEndPlaceSession';
import { useOwnPlace } from '@/hooks/queries/useOwnPlace';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { StackScreenProps } from '@/navigation/types';
import { getErrorMessage } from '@/utils/errorMessages';

const TITLE = 'Share a place';

export function PlaceCheckInScreen({ navigation }: StackScreenProps<'PlaceCheckIn'>): ReactElement {
    const { organization } = useCurrentUser();
    const { activeSession } = useOwnPlace();
    const checkOut = useEndPlaceSession();

    if (!organization.placeCheckinEnabled) {
        return (
            <StackFrame title={TITLE}>
                <EmptyState
                    icon="location-outline"
                    tone="neutral"
                    title="Place check-in is off."
                    message="Your program has turned it off, so your location isn’t shared."
                    action={{ label: 'Go back', onPress: navigation.goBack }}
                />
            </StackFrame>
        );
    }
    if (activeSession === null) {
        return <PlaceForm title={TITLE} />;
    }
    return (
        <FormFrame
            title={TITLE}
            footer={
                <>
                    {checkOut.isError && <InlineError message={getErrorMessage(checkOut.error)} />}
                    <Button
                        label="Check out"
                        isLoading={checkOut.isPending}
                        onPress={() =>
                            checkOut.mutate(activeSession.id, {
                                onSuccess: () => navigation.goBack(),
                            })
                        }
                    />
                </>
            }
        >
            <PlaceSessionCard session={activeSession} />
            <Footnote
                icon="eye-outline"
                text={
                    activeSession.isStartedOnThisDevice
                        ? 'This is what your care team sees. It updates every 5 minutes while the app is open.'
                        : 'This is what your care team sees. It updates only from the device on which you checked in.'
                }
            />
        </FormFrame>
    );
}
