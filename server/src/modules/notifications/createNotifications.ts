import { sql } from 'kysely';
import type { NotificationKind } from '../../db/generatedTypes.ts';
import type { SessionContext } from '../../db/sessionTransaction.ts';

interface NotificationSubject {
    kind: NotificationKind;
    memberId: string;
    /** The check-in, goal or alert that a tap opens. */
    subjectId?: string;
}

/** Notifies the active recipients other than the caller, in the bell and by a push job. */
export async function createNotifications(
    { db, now }: SessionContext,
    recipients: string[] | 'responsible_staff',
    { kind, memberId, subjectId }: NotificationSubject,
): Promise<void> {
    const recipientIds =
        recipients === 'responsible_staff'
            ? sql`get_responsible_staff_ids(${memberId})`
            : sql`${recipients}`;
    await sql`SELECT create_notifications(${recipientIds}, ${kind}, ${memberId}, ${subjectId ?? null}, ${now})`.execute(
        db,
    );
}
