import { createSessionFixture, createSignInResult } from '../../test/support/sessionFixture';
import { waitUntil } from '../../test/support/waitUntil';
import { startSessionManager, type SessionManager } from './sessionManager';

let { server, services } = createSessionFixture();
let manager: SessionManager;

const getSession = () => manager.store.getState().session!;
const getUserRowKeys = () =>
    Object.keys(services.keyValueStorage.getContents()).filter((key) => key.startsWith('user.'));

async function restartApp(): Promise<void> {
    await manager.stop();
    manager = await startSessionManager(services);
}

async function receiveUnauthorized(code: string): Promise<void> {
    server.unauthorizedCode = code;
    await getSession()
        .api.GET('/me')
        .catch(() => undefined);
    // Transitions are serial, so this resolves after the one that the 401 started.
    await manager.signOut();
}

beforeEach(async () => {
    ({ server, services } = createSessionFixture());
    manager = await startSessionManager(services);
    await manager.signIn(createSignInResult('first'));
    getSession().queryClient.setQueryData(['journal', 'first'], 'cached text');
    getSession().drafts.saveDraft('journal', 'draft text');
});
afterEach(() => manager.stop());

it('restores the user and the cache without a network', async () => {
    services.network.setOnline(false);
    await restartApp();
    expect(manager.store.getState().currentUser?.user.id).toBe('first');
    expect(getSession().queryClient.getQueryData(['journal', 'first'])).toBe('cached text');
});

it('drops the people list of an administrator who becomes a coach', () => {
    const { queryClient, getCurrentUser } = getSession();
    const coach = getCurrentUser();
    queryClient.setQueryData(['me'], { ...coach, user: { ...coach.user, role: 'admin' } });
    queryClient.setQueryData(['people', 'list'], 'names and emails');
    queryClient.setQueryData(['me'], coach);
    expect(queryClient.getQueryData(['people', 'list'])).toBeUndefined();
});

it('keeps text and tokens out of ordinary storage', async () => {
    await restartApp();
    expect(JSON.stringify(services.keyValueStorage.getContents())).not.toMatch(
        /cached text|draft text|Dana|token-/,
    );
});

it('starts with an empty cache when the stored one is unreadable', async () => {
    await manager.stop();
    await services.keyValueStorage.setItem('user.first.queryCache', 'corrupt');
    manager = await startSessionManager(services);
    expect(getSession().queryClient.getQueryData(['journal', 'first'])).toBeUndefined();
});

it('publishes a changed profile', async () => {
    const { user, organization } = getSession().getCurrentUser();
    getSession().queryClient.setQueryData(['me'], {
        organization,
        user: { ...user, displayName: 'Dana R.' },
    });
    expect(manager.store.getState().currentUser?.user.displayName).toBe('Dana R.');
});

it('is signed out after a reinstall that kept the secure store', async () => {
    await services.keyValueStorage.removeItem('installMarker');
    await restartApp();
    expect(getSession()).toBeNull();
});

it('shows the next user none of the previous user’s data', async () => {
    await manager.signOut();
    await manager.signIn(createSignInResult('second'));
    expect(getSession().queryClient.getQueryData(['journal', 'first'])).toBeUndefined();
    expect(getSession().drafts.getDraft('journal')).toBeUndefined();
});

it('cancels scheduled reminders at sign-out', async () => {
    await services.notifications.replaceScheduled([
        { id: '1', title: '', body: '', date: new Date(), data: {} },
    ]);
    await manager.signOut();
    expect(services.notifications.scheduled.size).toBe(0);
});

it('completes an offline sign-out at the next connection, after a restart', async () => {
    services.network.setOnline(false);
    await manager.signOut();
    await restartApp();
    services.network.setOnline(true);
    await waitUntil(() => server.revokedTokens.length > 0);
    expect(server.revokedTokens).toEqual(['token-first']);
});

it('signs out on a 401 and reports its code', async () => {
    await receiveUnauthorized('session_expired');
    expect(manager.store.getState()).toEqual({
        session: null,
        currentUser: null,
        signOutReason: 'session_expired',
    });
});

it('keeps drafts but not the cache for the same user after a 401', async () => {
    await receiveUnauthorized('session_expired');
    server.unauthorizedCode = null;
    await manager.signIn(createSignInResult('first'));
    expect(getSession().drafts.getDraft('journal')).toBe('draft text');
    expect(getSession().queryClient.getQueryData(['journal', 'first'])).toBeUndefined();
});

it('removes every row and the encryption key on account_erased', async () => {
    await receiveUnauthorized('account_erased');
    expect(getUserRowKeys()).toEqual([]);
    expect(await services.secureStorage.getItem('encryptionKeys')).toBe('{}');
});

it('ignores a late 401 for an earlier session', async () => {
    const earlierApi = getSession().api;
    await manager.signIn(createSignInResult('second'));
    server.unauthorizedCode = 'session_expired';
    await earlierApi.GET('/me').catch(() => undefined);
    await manager.stop();
    expect(getSession().userId).toBe('second');
});
