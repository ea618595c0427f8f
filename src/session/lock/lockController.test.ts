import { waitFor } from '@testing-library/react-native';
import type { ApiClient } from '@/api/client';
import { NetworkError } from '@/api/errors';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { clearLockData } from '../signOutTasks/lock';
import { createLockController, type LockController } from './lockController';
import { createLockStorage } from './lockStorage';
import { createPasswordVerifier } from './passwordVerifier';

const PASSWORD = 'one step at a time';
const USER_ID = 'user-1';
const MINUTE_MS = 60_000;
const confirmOnServer = jest.fn();
let services: FakeServices;

beforeEach(async () => {
    services = createFakeServices();
    confirmOnServer.mockReset().mockRejectedValue(new NetworkError());
    const storage = createLockStorage(services);
    await storage.enableFor(USER_ID);
    await storage.saveVerifier(PASSWORD);
});

async function startController({
    isRestored = true,
    userId = USER_ID,
} = {}): Promise<LockController> {
    const api = { POST: confirmOnServer } as unknown as ApiClient;
    const controller = createLockController(services, { userId, api, isRestored });
    controller.start();
    await waitFor(() => expect(getStatus(controller)).not.toBe('loading'), { interval: 1 });
    return controller;
}

function getStatus(controller: LockController): string {
    return controller.store.getState().status;
}

function resumeAfter(state: 'background' | 'inactive', durationMs: number): void {
    services.appState.setState(state);
    services.clock.advance(durationMs);
    services.appState.setState('active');
}

async function exhaustAttempts(controller: LockController): Promise<void> {
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
        await controller.unlockWithPassword('wrong');
    }
}

describe('locking', () => {
    it.each([
        [4, 'unlocked'],
        [5, 'locked'],
    ])('after %i minutes in the background is %s', async (minuteCount, expected) => {
        const controller = await startController({ isRestored: false });
        resumeAfter('background', minuteCount * MINUTE_MS);
        expect(getStatus(controller)).toBe(expected);
    });

    it('does not count time under a system prompt', async () => {
        const controller = await startController({ isRestored: false });
        resumeAfter('inactive', 6 * MINUTE_MS);
        expect(getStatus(controller)).toBe('unlocked');
    });

    it("does not apply one user's setting to another", async () => {
        expect(getStatus(await startController({ userId: 'user-2' }))).toBe('unlocked');
    });

    it("keeps one user's setting when another turns the lock on", async () => {
        await createLockStorage(services).enableFor('user-2');
        expect(getStatus(await startController())).toBe('locked');
    });

    it('locks when the setting cannot be read', async () => {
        jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('Unavailable.'));
        expect(getStatus(await startController({ userId: 'user-2' }))).toBe('locked');
    });

    it('does not lock once turned off', async () => {
        await (await startController({ isRestored: false })).disable();
        expect(getStatus(await startController())).toBe('unlocked');
    });
});

describe('the password verifier', () => {
    it('is salted', async () => {
        const { hash } = await createPasswordVerifier(services.cipher, PASSWORD);
        expect((await createLockStorage(services).getVerifier())?.hash).not.toBe(hash);
    });

    it('is removed at sign-out', async () => {
        await clearLockData(services);
        expect(await createLockStorage(services).getVerifier()).toBeNull();
    });

    it('is replaced when the server accepts another password', async () => {
        const controller = await startController();
        confirmOnServer.mockResolvedValueOnce({});
        await controller.unlockWithPassword('changed on the server');
        expect(await controller.unlockWithPassword('changed on the server')).toEqual({
            outcome: 'correct',
        });
    });
});

describe('throttling', () => {
    it('refuses the right password after five failures, also after a restart', async () => {
        await exhaustAttempts(await startController());
        const controller = await startController();
        expect((await controller.unlockWithPassword(PASSWORD)).outcome).toBe('throttled');
    });

    it('allows an attempt after the delay', async () => {
        const controller = await startController();
        await exhaustAttempts(controller);
        services.clock.advance(MINUTE_MS);
        await controller.unlockWithPassword(PASSWORD);
        expect(getStatus(controller)).toBe('unlocked');
    });

    it('does not lengthen the delay when the clock is set back', async () => {
        const controller = await startController();
        await exhaustAttempts(controller);
        services.clock.advance(-600 * MINUTE_MS);
        expect(await controller.unlockWithPassword(PASSWORD)).toEqual({
            outcome: 'throttled',
            remainingMs: MINUTE_MS,
        });
    });
});
