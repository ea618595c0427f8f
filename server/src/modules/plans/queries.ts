import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { PlanSection, PlanSectionInput, RecoveryPlan } from './schemas.ts';

const EMPTY_PLAN = { triggers: '', copingSteps: '', supportContacts: '', updatedAt: null };

export async function getPlan(db: Database, memberId: string): Promise<RecoveryPlan> {
    const plan = await db
        .selectFrom('recoveryPlans')
        .select(['memberId', 'triggers', 'copingSteps', 'supportContacts', 'updatedAt'])
        .where('memberId', '=', memberId)
        .executeTakeFirst();
    return plan ?? { memberId, ...EMPTY_PLAN };
}

/** Stores text unless that section has the same or a later updatedAt. */
export async function savePlanSection(
    db: Database,
    memberId: string,
    section: PlanSection,
    { text, updatedAt }: PlanSectionInput,
): Promise<void> {
    const timeColumn = `${section}UpdatedAt` as const;
    const values = { [section]: text, [timeColumn]: updatedAt };
    await db
        .insertInto('recoveryPlans')
        .values({ ...values, memberId, updatedAt })
        .onConflict((conflict) =>
            conflict
                .column('memberId')
                .doUpdateSet({
                    ...values,
                    updatedAt: sql`greatest(recovery_plans.updated_at, excluded.updated_at)`,
                })
                .where((eb) =>
                    eb(`recoveryPlans.${timeColumn}`, 'is', null).or(
                        `recoveryPlans.${timeColumn}`,
                        '<',
                        updatedAt,
                    ),
                ),
        )
        .execute();
}
