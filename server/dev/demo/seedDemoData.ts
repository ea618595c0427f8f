import type { Database } from '../../src/db/database.ts';
import { seedActivity } from './seedActivity.ts';
import { seedAlerts } from './seedAlerts.ts';
import { seedCheckIns } from './seedCheckIns.ts';
import { seedMessages } from './seedMessages.ts';
import { seedPeople } from './seedPeople.ts';
import { seedWriting } from './seedWriting.ts';

/** Inserts the demo program in one transaction, with a history that ends at `now`. */
export async function seedDemoData(ownerDb: Database, now: Date, timezone: string): Promise<void> {
    await ownerDb.transaction().execute(async (transaction) => {
        const context = await seedPeople(transaction, now, timezone);
        await seedAlerts(context, await seedCheckIns(context));
        await seedWriting(context);
        await seedMessages(context);
        await seedActivity(context);
    });
}
