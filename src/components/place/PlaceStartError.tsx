import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { InlineError } from '@/components/ui/InlineError';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { PositionError, type PositionFailure } from '@/services/readPosition';
import { useServices } from '@/services/ServicesContext';
import { getErrorMessage } from '@/utils/errorMessages';

interface PlaceStartErrorProps {
    error: unknown;
}

const POSITION_FAILURE_TEXTS: Record<PositionFailure, { title: string; message: string }> = {
    permissionDenied: {
        title: 'Location isn’t allowed',
        message: 'Sharing a place needs your location while the app is open. Nothing was shared.',
    },
    servicesOff: {
        title: 'Location is off on this phone',
        message: 'Turn on location services in your phone’s settings, then try again.',
    },
    noFix: {
        title: 'We couldn’t find your location',
        message: 'Keep the app open, move near a window or outside, and try again.',
    },
};

const REFUSAL_MESSAGES = {
    place_checkin_disabled: 'Your program has turned place check-in off.',
    place_session_open: 'You’re already sharing a place. Check out of it first.',
};

export function PlaceStartError({ error }: PlaceStartErrorProps): ReactElement {
    const { links } = useServices();
    const reason = error instanceof PositionError ? error.reason : null;
    useAnnouncement(reason && POSITION_FAILURE_TEXTS[reason].title);

    if (reason === null) {
        return <InlineError message={getErrorMessage(error, REFUSAL_MESSAGES)} />;
    }
    return (
        <Banner
            icon="location-outline"
            tone="warning"
            {...POSITION_FAILURE_TEXTS[reason]}
            action={
                reason === 'permissionDenied'
                    ? { label: 'Settings', onPress: () => void links.openSettings() }
                    : undefined
            }
        />
    );
}
