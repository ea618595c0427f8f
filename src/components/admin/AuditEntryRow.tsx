import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import type { Tone } from '@/theme';
import { describeAuditEntry, getAuditActorName } from '@/utils/admin/auditText';
import { formatTime } from '@/utils/dateFormat';

interface AuditEntryRowProps {
    entry: Schemas['AuditEntry'];
}

/** By the first word of the action. */
const SYMBOLS: Record<string, { icon: IconName; tone?: Tone }> = {
    member: { icon: 'eye-outline', tone: 'neutral' },
    invite: { icon: 'mail-outline' },
    people: { icon: 'document-text-outline' },
    house: { icon: 'home-outline' },
    organization: { icon: 'options-outline' },
    user: { icon: 'key-outline', tone: 'warning' },
    deletion: { icon: 'trash-outline', tone: 'error' },
};

export function AuditEntryRow({ entry }: AuditEntryRowProps): ReactElement {
    const [subject = ''] = entry.action.split('_');
    return (
        <Row
            leading={<IconCircle icon="person-outline" {...SYMBOLS[subject]} />}
            title={describeAuditEntry(entry)}
            subtitle={`${getAuditActorName(entry)} · ${formatTime(entry.createdAt)}`}
        />
    );
}
