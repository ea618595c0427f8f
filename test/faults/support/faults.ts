import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { TestProgram } from '../../support/TestServer';
import type { DeliveryServerName, FaultServer } from './FaultServer';
import type { Phone } from './Phone';
import type { Random } from './random';
import { waitForCondition } from './waitForCondition';

const CUT_COUNT = 20;

export interface FaultContext {
    server: FaultServer;
    program: TestProgram;
    phones: Phone[];
    random: Random;
}

/** Resolves once the fault is over. The phones are writing throughout. */
type Fault = (context: FaultContext) => Promise<void>;

function enqueueMail({ server, program }: FaultContext): Promise<unknown> {
    const email = `${randomUUID()}@example.org`;
    return server.request(program.admin, 'POST', '/invites', { email, role: 'member' });
}

function enqueuePush({ server, program }: FaultContext): Promise<unknown> {
    return server.query(
        "SELECT create_notifications(ARRAY[$1::uuid], 'comment', NULL, NULL, now())",
        [program.coach.id],
    );
}

/** Sets `mode`, and waits until a job has met it. */
async function failDelivery(
    context: FaultContext,
    serverName: DeliveryServerName,
    mode: 'refuse' | 'hang',
): Promise<void> {
    const { server } = context;
    const getFailureCount = async (): Promise<number> =>
        (await server.getStatus())[serverName].failureCount;
    const previousCount = await getFailureCount();
    await server.setMode(serverName, mode);
    await (serverName === 'smtp' ? enqueueMail(context) : enqueuePush(context));
    await waitForCondition(
        `${serverName} fails a request`,
        async () => (await getFailureCount()) > previousCount,
    );
}

async function refuseDeliveries(
    context: FaultContext,
    serverName: DeliveryServerName,
): Promise<void> {
    await failDelivery(context, serverName, 'refuse');
    await sleep(context.random(2_000));
    await context.server.setMode(serverName, 'accept');
}

export const FAULTS: Record<string, Fault> = {
    async killServer({ server }) {
        await server.killProcess();
        await server.startProcess();
    },
    async killServerDuringJob(context) {
        const serverName = context.random(2) === 0 ? 'smtp' : 'relay';
        await failDelivery(context, serverName, 'hang');
        await context.server.killProcess();
        await context.server.setMode(serverName, 'accept');
        await context.server.startProcess();
    },
    async cutDatabaseConnections(context) {
        for (let cutIndex = 0; cutIndex < CUT_COUNT; cutIndex += 1) {
            await enqueuePush(context);
            await sleep(context.random(100));
            await context.server.cutDatabaseConnections();
        }
    },
    failSmtp: (context) => refuseDeliveries(context, 'smtp'),
    failRelay: (context) => refuseDeliveries(context, 'relay'),
    async failPhoneStorage({ phones, random }) {
        phones.forEach(({ services }) => services.keyValueStorage.setWritesFailing(true));
        await sleep(200 + random(400));
        phones.forEach(({ services }) => services.keyValueStorage.setWritesFailing(false));
    },
    async killApps({ phones }) {
        await Promise.all(phones.map((phone) => phone.killAndRelaunch()));
    },
};
