import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { RecordSyncStatus } from '@/components/sync/RecordSyncStatus';
import { InlineError } from '@/components/ui/InlineError';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TimeRow } from '@/components/ui/TimeRow';
import { useUpdateNotificationPrefs } from '@/hooks/mutations/useUpdateNotificationPrefs';
import { useNotificationPrefs } from '@/hooks/queries/useNotificationPrefs';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/utils/errorMessages';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';

interface Toggle {
    name: Exclude<keyof Schemas['NotificationPrefs'], 'reminderTime'>;
    title: string;
    subtitle: string;
}

const MEMBER_TOGGLES: Toggle[] = [
    { name: 'messages', title: 'Messages', subtitle: 'When your care team writes' },
    { name: 'comments', title: 'Coach comments', subtitle: 'When someone replies to a check-in' },
    { name: 'goals', title: 'Goals', subtitle: 'When a goal is set with you' },
    {
        name: 'missedCheckins',
        title: 'Missed check-ins',
        subtitle: 'A quiet note after a day without one',
    },
    {
        name: 'reminderEnabled',
        title: 'Check-in reminder',
        subtitle: 'Skipped once you’ve checked in',
    },
];

const STAFF_TOGGLES: Toggle[] = [
    {
        name: 'supportAlerts',
        title: 'Support alerts',
        subtitle: 'High cravings or days of low mood',
    },
    { name: 'messages', title: 'Messages', subtitle: 'When a member writes' },
    { name: 'goals', title: 'Goals', subtitle: 'When a member completes a goal' },
    {
        name: 'missedCheckins',
        title: 'Missed check-ins',
        subtitle: 'One quiet note for all your members',
    },
];

export function NotificationSettingsSection(): ReactElement {
    const isMember = useCurrentUser().user.role === 'member';
    const isOnline = useIsOnline();
    const { query, prefs } = useNotificationPrefs();
    const update = useUpdateNotificationPrefs();
    const toggles = isMember ? MEMBER_TOGGLES : STAFF_TOGGLES;

    return (
        <>
            <SectionCaption title="Notifications" />
            <NotificationPermissionBanner />
            {update.isError && (
                <InlineError
                    message={getErrorMessage(update.error)}
                    onRetry={() => update.mutate(update.variables)}
                />
            )}
            <QueryContent
                query={query}
                subject="your notification settings"
                skeleton={<SkeletonRows count={toggles.length} hasAvatar={false} />}
            >
                {() =>
                    prefs && (
                        <RowGroup>
                            {toggles.map(({ name, title, subtitle }) => (
                                <SwitchRow
                                    key={name}
                                    title={title}
                                    subtitle={subtitle}
                                    value={prefs[name]}
                                    onChange={(value) => update.mutate({ [name]: value })}
                                />
                            ))}
                            {isMember && prefs.reminderEnabled && (
                                <TimeRow
                                    title="Reminder time"
                                    icon="alarm-outline"
                                    value={prefs.reminderTime}
                                    onChange={(reminderTime) => update.mutate({ reminderTime })}
                                />
                            )}
                        </RowGroup>
                    )
                }
            </QueryContent>
            {/* Online, a pending change would shift the rows below for a moment at each tap. */}
            {prefs && (prefs.failedEntry || !isOnline) && <RecordSyncStatus record={prefs} />}
        </>
    );
}
