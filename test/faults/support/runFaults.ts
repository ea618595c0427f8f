import { setTimeout as sleep } from 'node:timers/promises';
import { FAULTS, type FaultContext } from './faults';
import type { FaultServer } from './FaultServer';
import { Phone } from './Phone';
import { createRandom, type Random } from './random';
import { waitForCondition } from './waitForCondition';
import { createWriteLog } from './writeLog';

const WRITES_PER_ROUND = 25;
const MAXIMUM_WRITE_INTERVAL_MS = 80;
// Fits within the shortest likely round, so that every fault starts while the phones are writing.
const MAXIMUM_FAULT_DELAY_MS = 400;

/** A zone in which no midnight is near, so that each member has one daily check-in to edit. */
function selectTimezone(): string {
    const hour = new Date().getUTCHours();
    return hour >= 2 && hour < 21 ? 'UTC' : 'Asia/Tokyo';
}

export async function createFaultContext(
    server: FaultServer,
    seed: string,
    phoneCount: number,
): Promise<FaultContext> {
    await createWriteLog(server);
    const program = await server.createProgram({ timezone: selectTimezone() });
    await server.request(program.coach, 'PUT', '/me/device-token', {
        token: 'coach-phone',
        platform: 'ios',
    });
    const phones: Phone[] = [];
    for (let index = 0; index < phoneCount; index += 1) {
        const member = await server.createUser({
            orgId: program.orgId,
            role: 'member',
            coachId: program.coach.id,
        });
        const phone = new Phone(server.apiUrl, member.id, createRandom(`${seed} phone ${index}`));
        await phone.start(await server.getSession(member));
        phones.push(phone);
    }
    return { server, program, phones, random: createRandom(seed) };
}

async function saveWrites(phone: Phone, random: Random): Promise<void> {
    for (let index = 0; index < WRITES_PER_ROUND; index += 1) {
        await phone.saveRandomWrite();
        await sleep(random(MAXIMUM_WRITE_INTERVAL_MS));
    }
}

function countPendingEntries(phone: Phone): number {
    return phone.getUnsentEntries().filter(({ syncState }) => syncState === 'pending').length;
}

/** Injects every fault once, in a random order, each during a round of writes. */
export async function runFaultCycle(context: FaultContext): Promise<void> {
    const { phones, random } = context;
    const remainingFaults = Object.values(FAULTS);
    while (remainingFaults.length > 0) {
        const [injectFault] = remainingFaults.splice(random(remainingFaults.length), 1);
        await Promise.all([
            sleep(random(MAXIMUM_FAULT_DELAY_MS)).then(() => injectFault?.(context)),
            ...phones.map((phone) => saveWrites(phone, createRandom(String(random(2 ** 32))))),
        ]);
        // Not until they are empty, so that the next fault can meet the retries of this one.
        await waitForCondition('the outboxes are short', () =>
            phones.every((phone) => countPendingEntries(phone) < WRITES_PER_ROUND / 2),
        );
    }
}

/** Only waits: no retry, unlock or restart is triggered. */
export async function waitForRecovery({ server, phones }: FaultContext): Promise<void> {
    await waitForCondition('the outboxes are empty', () =>
        phones.every((phone) => countPendingEntries(phone) === 0),
    );
    await waitForCondition('the job queue is empty', async () => {
        const jobs = await server.query(
            'SELECT id FROM graphile_worker.jobs WHERE locked_at IS NOT NULL OR attempts < max_attempts LIMIT 1',
        );
        return jobs.length === 0;
    });
}
