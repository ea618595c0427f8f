import { sql } from 'kysely';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { recordAuditEvent } from '../audit/auditEvents.ts';
import type { OrganizationChanges, OrganizationSummary } from './schemas.ts';
import { requireDatabaseTimezone } from './timezoneOptions.ts';

/** Stores the settings in changes that differ from the current ones, and logs each of them. */
export async function updateOrganization(
    context: SessionContext,
    changes: OrganizationChanges,
): Promise<void> {
    const { db, caller, now } = context;
    const current = await db
        .selectFrom('organizations')
        .selectAll()
        .where('id', '=', caller.orgId)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow();
    const changedSettings = Object.entries(changes).filter(
        ([setting, value]) => value !== current[setting as keyof OrganizationChanges],
    );
    if (changedSettings.length === 0) {
        return;
    }

    const { timezone = current.timezone } = changes;
    const isTimezoneChanged = timezone !== current.timezone;
    if (isTimezoneChanged) {
        await requireDatabaseTimezone(db, timezone);
    }
    const timezoneHistory = {
        previousTimezones: [...new Set([...current.previousTimezones, current.timezone])],
        timezoneChangedAt: now,
    };
    await db
        .updateTable('organizations')
        .set({ ...changes, ...(isTimezoneChanged && timezoneHistory) })
        .where('id', '=', caller.orgId)
        .execute();
    for (const [setting, value] of changedSettings) {
        await recordAuditEvent(context, {
            action: 'organization_updated',
            details: { setting, value },
        });
    }
}

export function getOrganizationSummary({
    db,
    caller,
}: SessionContext): Promise<OrganizationSummary> {
    return db
        .selectFrom('users')
        .select([
            sql<number>`(SELECT count(*) FROM houses)`.as('houseCount'),
            sql<number>`count(*) FILTER (WHERE role = 'member')`.as('memberCount'),
            sql<number>`count(*) FILTER (WHERE role <> 'member')`.as('staffCount'),
            sql<number>`count(*) FILTER (WHERE status = 'invited')`.as('invitedCount'),
            sql<number>`count(*) FILTER (WHERE role = 'member' AND coach_id IS NULL)`.as(
                'withoutCoachCount',
            ),
        ])
        .where('orgId', '=', caller.orgId)
        .where('status', '<>', 'deactivated')
        .executeTakeFirstOrThrow();
}
