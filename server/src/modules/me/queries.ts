import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/generatedTypes.ts';
import { createNotFoundError } from '../../http/problem.ts';
import { getUtcOffsets } from '../../utils/timezones.ts';
import type { Organization, User } from './schemas.ts';

/** Selects the visible users in the API's User shape. */
export function selectUsers(db: Database): SelectQueryBuilder<DB, 'users', User> {
    return db
        .selectFrom('users')
        .select((eb) => [
            'users.id',
            'users.orgId',
            'users.role',
            'users.status',
            'users.email',
            'users.displayName',
            'users.houseId',
            'users.coachId',
            'users.createdAt',
            eb
                .selectFrom('houses')
                .select('houses.name')
                .whereRef('houses.id', '=', 'users.houseId')
                .as('houseName'),
            eb
                .selectFrom('users as coaches')
                .select('coaches.displayName')
                .whereRef('coaches.id', '=', 'users.coachId')
                .as('coachName'),
        ]);
}

export function getUser(db: Database, userId: string): Promise<User> {
    return selectUsers(db)
        .where('users.id', '=', userId)
        .executeTakeFirstOrThrow(createNotFoundError);
}

export async function getOrganization(
    db: Database,
    orgId: string,
    now: Date,
): Promise<Organization> {
    const organization = await db
        .selectFrom('organizations')
        .select([
            'id',
            'name',
            'timezone',
            'placeCheckinEnabled',
            'weeklyCheckinEnabled',
            'weeklyDueWeekday',
            'crisisPhone',
            'emergencyPhone',
            'programPhone',
        ])
        .where('id', '=', orgId)
        .executeTakeFirstOrThrow();
    return { ...organization, utcOffsets: getUtcOffsets(organization.timezone, now) };
}
