import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { PositionFailure } from '@/services/readPosition';
import { useServices } from '@/services/ServicesContext';

interface PositionFailureNoticeProps {
    reason: PositionFailure;
}

const FAILURE_TEXTS: Record<PositionFailure, { title: string; message: string }> = {
    permissionDenied: {
        title: 'Location isn’t allowed',
        message:
            'Nothing was shared. Sharing a place needs your location while the app is open. You can allow that in your phone’s settings.',
    },
    servicesOff: {
        title: 'Location is off on this phone',
        message:
            'Nothing was shared. Turn on location services in your phone’s settings, then try again.',
    },
    noFix: {
        title: 'We couldn’t find your location',
        message:
            'Nothing was shared. Keep the app open, move near a window or outside, and try again.',
    },
};

export function PositionFailureNotice({ reason }: PositionFailureNoticeProps): ReactElement {
    const { links } = useServices();
    const { title, message } = FAILURE_TEXTS[reason];
    const settingsAction = { label: 'Open settings', onPress: () => void links.openSettings() };
    useAnnouncement(title);
    return (
        <EmptyState
            icon="location-outline"
            tone="warning"
            title={title}
            message={message}
            action={reason === 'permissionDenied' ? settingsAction : undefined}
        />
    );
}
