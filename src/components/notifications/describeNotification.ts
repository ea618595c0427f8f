import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme';

interface NotificationDescription {
    title: string;
    icon: IconName;
    tone: Tone;
}

export function describeNotification(
    { kind, actorName, memberName }: Schemas['Notification'],
    isMember: boolean,
): NotificationDescription {
    const actor = actorName ?? 'Your care team';
    const member = memberName ?? 'A member';
    switch (kind) {
        case 'comment':
            return {
                title: `${actor} commented on your check-in`,
                icon: 'chatbox-ellipses-outline',
                tone: 'notice',
            };
        case 'goal_assigned':
            return { title: `${actor} set a goal with you`, icon: 'flag-outline', tone: 'success' };
        case 'goal_completed':
            return {
                title: isMember
                    ? `${actor} marked your goal complete`
                    : `${member} completed a goal`,
                icon: 'checkmark-done-outline',
                tone: 'success',
            };
        case 'missed_checkin':
            return {
                title: isMember
                    ? 'A day went by without a check-in. Today is a new one.'
                    : 'There are missed check-ins to review',
                icon: 'time-outline',
                tone: 'warning',
            };
        case 'message':
            return {
                title: `${isMember ? actor : member} sent a message`,
                icon: 'chatbubble-outline',
                tone: 'accent',
            };
        case 'support_alert':
            return {
                title: `${member} may need support`,
                icon: 'alert-circle-outline',
                tone: 'error',
            };
    }
}
