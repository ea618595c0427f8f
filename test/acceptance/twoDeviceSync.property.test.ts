import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { deleteGoal, saveGoal, setGoalCompletion } from '@/outbox/operations/goals';
import { deleteJournalRecord, saveJournalRecord } from '@/outbox/operations/journal';
import { savePlanSection } from '@/outbox/operations/plan';
import type { OutboxOperation } from '@/outbox/types';
import { waitUntil } from '../support/waitUntil';
import { server } from './support/harness';
import { FAULTS, UnreliableDevice, type VisibleRecord } from './support/UnreliableDevice';

interface Step {
    deviceIndex: 0 | 1;
    record: { kind: string; id: string };
    isCompleted: boolean;
    action: string;
}

interface Write extends Step {
    device: UnreliableDevice;
    text: string;
    updatedAt: string;
}

type OperationCall = [operation: OutboxOperation, payload: object];

const SEED = 20270111;
const RUN_COUNT = 25;
const CREATED_AT = '2027-01-11T12:00:00.000Z';

const RECORDS = [
    { kind: 'journal', id: randomUUID() },
    { kind: 'journal', id: randomUUID() },
    { kind: 'gratitude', id: randomUUID() },
    { kind: 'goal', id: randomUUID() },
    { kind: 'plan', id: 'triggers' },
    { kind: 'plan', id: 'copingSteps' },
];

const stepArbitrary = fc.record<Step>({
    deviceIndex: fc.constantFrom(0, 1),
    record: fc.constantFrom(...RECORDS),
    isCompleted: fc.boolean(),
    action: fc.oneof(
        { weight: 6, arbitrary: fc.constant('save') },
        {
            weight: 5,
            arbitrary: fc.constantFrom('delete', 'complete', 'toggleNetwork', 'restart', 'sync'),
        },
    ),
});
const faultsArbitrary = fc.array(fc.constantFrom(...FAULTS), { minLength: 5, maxLength: 20 });

/** The operation and payload of `action` on `record`, or undefined when it has no such action. */
function getOperationCall(
    { action, record: { kind, id }, isCompleted }: Step,
    memberId: string,
    text: string,
): OperationCall | undefined {
    const goalKey = { memberId, goalId: id };
    const journalCalls: Record<string, OperationCall> = {
        save: [saveJournalRecord, { kind, id, text, createdAt: CREATED_AT }],
        delete: [deleteJournalRecord, { kind, id }],
    };
    const callsByKind: Record<string, Record<string, OperationCall>> = {
        journal: journalCalls,
        gratitude: journalCalls,
        goal: {
            save: [
                saveGoal,
                { ...goalKey, title: text, detail: null, dueDate: null, isCoachSet: false },
            ],
            delete: [deleteGoal, goalKey],
            complete: [setGoalCompletion, { ...goalKey, isCompleted }],
        },
        plan: { save: [savePlanSection, { name: id, text }] },
    };
    return callsByKind[kind]?.[action];
}

function sendPendingWrites(device: UnreliableDevice) {
    const { outbox } = device.session;
    device.services.network.setOnline(true);
    return waitUntil(() => outbox.getEntries().every(({ syncState }) => syncState === 'failed'), {
        onPoll: outbox.flush,
    });
}

/** Returns every write that the steps queued. */
async function runSteps(devices: UnreliableDevice[], steps: Step[]) {
    const writes: Write[] = [];
    for (const [stepIndex, step] of steps.entries()) {
        const device = devices[step.deviceIndex]!;
        const { outbox, userId } = device.session;
        const text = `Text ${stepIndex}`;
        const call = getOperationCall(step, userId, text);
        // The app can complete only a goal that it shows.
        const isUnknownGoal =
            step.action === 'complete' &&
            !writes.some((other) => other.device === device && other.record === step.record);
        if (call && !isUnknownGoal) {
            await outbox.enqueue(...call);
            writes.push({
                ...step,
                device,
                text,
                updatedAt: outbox.getEntries().at(-1)!.updatedAt,
            });
        } else if (step.action === 'toggleNetwork') {
            device.services.network.setOnline(!device.services.network.isOnline());
        } else if (step.action === 'restart') {
            await device.restart();
        } else if (step.action === 'sync') {
            await sendPendingWrites(device);
        }
    }
    return writes;
}

/** Two devices can stamp the same millisecond, and then either write can win. */
function getLatestWrites(writes: Write[]) {
    const latestTime = writes
        .map(({ updatedAt }) => updatedAt)
        .sort()
        .at(-1);
    return writes.filter(({ updatedAt }) => updatedAt === latestTime);
}

function expectLatestWriteToWin(versions: VisibleRecord[], writes: Write[]) {
    const edits = getLatestWrites(writes.filter(({ action }) => action !== 'complete'));
    const completions = getLatestWrites(writes.filter(({ action }) => action === 'complete'));
    expect(versions).toMatchObject([{ syncState: 'synced' }]);
    expect(edits.map(({ text }) => text)).toContain(versions[0]?.text);
    if (completions.length > 0) {
        expect(completions.map(({ isCompleted }) => isCompleted)).toContain(
            versions[0]?.isCompleted,
        );
    }
}

/** An edit made after the deletion stays on its own device, as failed. */
function expectDeletionToHold(
    versions: VisibleRecord[],
    writes: Write[],
    device: UnreliableDevice,
) {
    const edits = getLatestWrites(writes.filter(({ action }) => action !== 'complete'));
    expect(versions.filter(({ syncState }) => syncState !== 'failed')).toEqual([]);
    if (edits.every((edit) => edit.action === 'save' && edit.device === device)) {
        expect(versions).toMatchObject([{ text: edits[0]?.text }]);
    }
}

it('ends both devices on the latest write, with no duplicate and no restored deletion', async () => {
    const { orgId } = await server.createProgram();
    const property = fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 15, maxLength: 40 }),
        fc.tuple(faultsArbitrary, faultsArbitrary),
        async (steps, faultsByDevice) => {
            const member = await server.createUser({ orgId, role: 'member' });
            const devices = faultsByDevice.map(
                (faults) => new UnreliableDevice(server, [...faults]),
            );
            await Promise.all(devices.map((device) => device.start(member)));
            try {
                const writes = await runSteps(devices, steps);
                await Promise.all(devices.map(sendPendingWrites));

                for (const device of devices) {
                    const visibleRecords = await device.loadRecords();
                    expect(RECORDS.map(({ id }) => id).concat('supportContacts')).toEqual(
                        expect.arrayContaining(visibleRecords.map(({ id }) => id)),
                    );
                    for (const record of new Set(writes.map((write) => write.record))) {
                        const versions = visibleRecords.filter(({ id }) => id === record.id);
                        const recordWrites = writes.filter((write) => write.record === record);
                        if (devices.some(({ deletedIds }) => deletedIds.has(record.id))) {
                            expectDeletionToHold(versions, recordWrites, device);
                        } else {
                            expectLatestWriteToWin(versions, recordWrites);
                        }
                    }
                }
            } finally {
                await Promise.all(devices.map((device) => device.stop()));
            }
        },
    );
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
