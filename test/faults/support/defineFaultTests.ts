import { FAULTS, type FaultContext } from './faults';
import { FaultServer } from './FaultServer';
import { createFaultContext, runFaultCycle, waitForRecovery } from './runFaults';
import { groupByRecord, listStoredWrites } from './writeLog';

const RUN_TIMEOUT_MS = 30 * 60_000;

interface FaultRunOptions {
    phoneCount: number;
    /** Cycles of every fault repeat until this many writes were shown as saved. */
    minimumWriteCount: number;
}

/** FAULT_SEED sets the writes and the order of the faults. Their timing varies between runs. */
export function defineFaultTests({ phoneCount, minimumWriteCount }: FaultRunOptions): void {
    const seed = process.env.FAULT_SEED ?? '1';
    const server = new FaultServer();
    let context: FaultContext;
    let cycleCount = 0;

    const countSavedWrites = (): number =>
        context.phones.reduce((sum, phone) => sum + phone.savedWrites.length, 0);

    async function listValues(query: string): Promise<string[]> {
        return (await server.query<{ value: string }>(query)).map(({ value }) => value);
    }

    async function printSummary(): Promise<void> {
        const { smtp, relay } = await server.getStatus();
        const summary = {
            seed,
            faultCount: cycleCount * Object.keys(FAULTS).length,
            savedWriteCount: countSavedWrites(),
            rejectedWriteCount: context.phones.reduce(
                (sum, phone) => sum + phone.rejectedWriteCount,
                0,
            ),
            mailCount: smtp.deliveries.length,
            failedMailCount: smtp.failureCount,
            pushCount: relay.deliveries.length,
            failedPushCount: relay.failureCount,
        };
        process.stdout.write(`${JSON.stringify(summary)}\n`);
    }

    beforeAll(async () => {
        await server.start();
        context = await createFaultContext(server, seed, phoneCount);
        while (countSavedWrites() < minimumWriteCount) {
            await runFaultCycle(context);
            cycleCount += 1;
        }
        await waitForRecovery(context);
        await printSummary();
    }, RUN_TIMEOUT_MS);

    afterAll(async () => {
        await Promise.all(context?.phones.map((phone) => phone.stop()) ?? []);
        await server.stop();
    });

    it('stores exactly the writes that were shown as saved, once each and in order', async () => {
        for (const { userId, savedWrites } of context.phones) {
            expect(groupByRecord(await listStoredWrites(server, userId))).toEqual(
                groupByRecord(savedWrites),
            );
        }
    });

    it('leaves no write marked as failed', () => {
        expect(context.phones.flatMap((phone) => phone.getUnsentEntries())).toEqual([]);
    });

    it('has an alert for every check-in with high cravings', async () => {
        const unalertedIds = await listValues(`
            SELECT id AS value FROM check_ins WHERE craving >= 8 AND NOT EXISTS (
                SELECT FROM alert_occurrences
                WHERE check_in_id = check_ins.id AND alert_occurrences.craving >= check_ins.craving
            )`);
        expect(unalertedIds).toEqual([]);
    });

    it('delivers every invite mail', async () => {
        const emails = await listValues(
            "SELECT email AS value FROM users WHERE status = 'invited'",
        );
        expect((await server.getStatus()).smtp.deliveries).toEqual(expect.arrayContaining(emails));
    });

    it("pushes every one of the coach's notifications", async () => {
        const ids = await listValues(
            'SELECT id AS value FROM notifications JOIN device_tokens USING (user_id)',
        );
        expect((await server.getStatus()).relay.deliveries).toEqual(expect.arrayContaining(ids));
    });

    it('notifies the coach of every conversation', async () => {
        const memberIds = await listValues(
            "SELECT member_id AS value FROM notifications WHERE kind = 'message'",
        );
        expect(memberIds.sort()).toEqual(context.phones.map(({ userId }) => userId).sort());
    });

    it('never crashes the server', async () => {
        expect((await server.getStatus()).crashCount).toBe(0);
    });
}
