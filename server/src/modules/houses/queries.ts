import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/generatedTypes.ts';
import { createNotFoundError, createValidationError } from '../../http/problem.ts';
import type { House } from './schemas.ts';

/** Selects the organization's houses in the API's House shape. */
export function selectHouses(db: Database): SelectQueryBuilder<DB, 'houses', House> {
    return db.selectFrom('houses').select((eb) => {
        const occupantCount = eb
            .selectFrom('users')
            .select((users) => users.fn.countAll<number>().as('count'))
            .whereRef('users.houseId', '=', 'houses.id')
            .where('users.status', '<>', 'deactivated');
        return [
            'houses.id',
            'houses.name',
            occupantCount.where('users.role', '=', 'member').$asScalar().as('memberCount'),
            occupantCount.where('users.role', '<>', 'member').$asScalar().as('staffCount'),
        ];
    });
}

export function getHouse(db: Database, houseId: string): Promise<House> {
    return selectHouses(db)
        .where('houses.id', '=', houseId)
        .executeTakeFirstOrThrow(createNotFoundError);
}

/** Returns the house to which a person is being assigned, or throws a 400 that names houseId. */
export function requireHouse(db: Database, houseId: string): Promise<{ name: string }> {
    return db
        .selectFrom('houses')
        .select('name')
        .where('id', '=', houseId)
        .executeTakeFirstOrThrow(() =>
            createValidationError([
                { field: 'houseId', message: 'Expected a house of the organization' },
            ]),
        );
}
