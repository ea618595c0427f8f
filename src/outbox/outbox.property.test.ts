import fc from 'fast-check';
import { NetworkError } from '@/api/errors';
import { createOutboxFixture } from '../../test/support/outboxFixture';
import { waitUntil } from '../../test/support/waitUntil';

const stepArbitrary = fc.constantFrom(
    'editA',
    'editA',
    'editB',
    'restart',
    'toggleNetwork',
    'toggleStorage',
    'elapseMinute',
);
const faultArbitrary = fc.constantFrom('none', 'dropRequest', 'dropResponse');

it('delivers each saved edit, in record order, under faults and restarts', async () => {
    await fc.assert(
        fc.asyncProperty(
            fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }),
            fc.array(faultArbitrary),
            async (steps, generatedFaults) => {
                const { services, sendNote, saveNote, start, stop } = await createOutboxFixture();
                const faults = [...generatedFaults];
                const savedTexts = { editA: [] as string[], editB: [] as string[] };
                const receivedTexts: Record<string, string[]> = { editA: [], editB: [] };
                const latestTimestamps: Record<string, string> = {};
                sendNote.mockImplementation(async ({ id, text }, updatedAt) => {
                    const fault = faults.shift() ?? 'none';
                    if (fault !== 'dropRequest' && updatedAt > (latestTimestamps[id] ?? '')) {
                        latestTimestamps[id] = updatedAt;
                        receivedTexts[id]?.push(text);
                    }
                    if (fault !== 'none') {
                        throw new NetworkError();
                    }
                });

                let outbox = await start();
                let isStorageFailing = false;
                for (const [index, step] of steps.entries()) {
                    if (step === 'restart') {
                        services.clock.advance(1_000);
                        outbox = await start();
                    } else if (step === 'toggleNetwork') {
                        services.network.setOnline(!services.network.isOnline());
                    } else if (step === 'toggleStorage') {
                        isStorageFailing = !isStorageFailing;
                        services.keyValueStorage.setWritesFailing(isStorageFailing);
                    } else if (step === 'elapseMinute') {
                        services.clock.advance(60_000);
                    } else {
                        const text = String(index);
                        await outbox.enqueue(saveNote, { id: step, text }).then(
                            () => savedTexts[step].push(text),
                            () => undefined,
                        );
                    }
                }
                services.keyValueStorage.setWritesFailing(false);
                services.network.setOnline(true);
                await waitUntil(() => outbox.getEntries().length === 0, { onPoll: outbox.flush });
                await stop();

                expect(receivedTexts).toEqual(savedTexts);
            },
        ),
        { seed: 1, numRuns: 60 },
    );
});
