import type { StoredSession } from '../../dev/storeSession';
import { spawnTestServer, type TestServerProcess } from './testServerProcess';

/** The password of every user that the test server creates or seeds. */
export const TEST_PASSWORD = 'one step at a time';

export interface TestUser {
    id: string;
    orgId: string;
    email: string;
    displayName: string;
    token: string;
}

export interface TestProgram {
    orgId: string;
    houseId: string;
    otherHouseId: string;
    admin: TestUser;
    /** `coach` and `houseManager` have `member` in scope. */
    coach: TestUser;
    houseManager: TestUser;
    member: TestUser;
    /** `otherCoach` and `otherHouseManager` have `otherMember` in scope. */
    otherCoach: TestUser;
    otherHouseManager: TestUser;
    otherMember: TestUser;
}

interface OrganizationOptions {
    name?: string;
    timezone?: string;
    placeCheckinEnabled?: boolean;
    weeklyCheckinEnabled?: boolean;
    weeklyDueWeekday?: number;
}

interface UserOptions {
    orgId: string;
    role: 'member' | 'coach' | 'house_manager' | 'admin';
    email?: string;
    displayName?: string;
    houseId?: string;
    coachId?: string;
}

interface SentMail {
    to: string;
    subject: string;
    text: string;
}

interface SentPush {
    userId: string;
    kind: string;
    payload: Record<string, unknown>;
}

async function sendJson<TResult>(
    method: string,
    url: string,
    body?: object,
    headers?: Record<string, string>,
): Promise<TResult> {
    const response = await fetch(url, {
        method,
        headers: { 'Content-Type': 'application/json', ...headers },
        body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
        throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : (undefined as TResult);
}

/** The real server with a fake clock, mailer and push gateway, in a child process. */
export class TestServer {
    protected readonly entryPath: string = 'dev/testServer/main.ts';
    private process!: TestServerProcess;

    get apiUrl(): string {
        return this.process.apiUrl;
    }

    get databaseUrl(): string {
        return this.process.databaseUrl;
    }

    async start(): Promise<void> {
        this.process = await spawnTestServer(this.entryPath);
    }

    async stop(): Promise<void> {
        await this.process?.stop();
    }

    /** Erases all rows, mails and pushes, and sets the clock to 2027-01-11 18:24 in New York. */
    reset(options: { hasDemoData?: boolean } = {}): Promise<void> {
        return this.sendCommand('reset', options);
    }

    createProgram(options: OrganizationOptions = {}): Promise<TestProgram> {
        return this.sendCommand('create-program', options);
    }

    createUser(options: UserOptions): Promise<TestUser> {
        return this.sendCommand('create-user', options);
    }

    /** Creates a session for the demo account `login`@example.com. */
    signInDemoUser(login: string): Promise<TestUser> {
        return this.sendCommand('sign-in-demo-user', { login });
    }

    async getSession(user: TestUser): Promise<StoredSession> {
        return { token: user.token, currentUser: await this.request(user, 'GET', '/me') };
    }

    getTime(): Promise<number> {
        return this.sendCommand('get-time');
    }

    setTime(time: number | string): Promise<void> {
        return this.sendCommand('set-time', { time: new Date(time).toISOString() });
    }

    /** No job runs unless a test asks for it. */
    runQueuedJobs(): Promise<void> {
        return this.sendCommand('run-queued-jobs');
    }

    /** Runs the scheduled job `name`, or all of them, at the clock's time. */
    runScheduledJobs(name?: string): Promise<void> {
        return this.sendCommand('run-scheduled-jobs', { name });
    }

    /** Runs the queued jobs first. */
    async listMails(): Promise<SentMail[]> {
        await this.runQueuedJobs();
        return this.sendCommand('list-mails');
    }

    /** Runs the queued jobs first. */
    async listPushes(): Promise<SentPush[]> {
        await this.runQueuedJobs();
        return this.sendCommand('list-pushes');
    }

    /** Runs SQL as the database owner, to whom row-level security does not apply. */
    query<TRow = Record<string, unknown>>(text: string, values: unknown[] = []): Promise<TRow[]> {
        return this.sendCommand('query', { text, values });
    }

    /** Calls the API as `user`, as if from another phone. Rejects unless the status is 2xx. */
    request<TResult>(
        user: TestUser,
        method: string,
        path: string,
        body?: object,
    ): Promise<TResult> {
        const headers = { Authorization: `Bearer ${user.token}` };
        return sendJson(method, this.apiUrl + path, body, headers);
    }

    protected sendCommand<TResult>(name: string, parameters: object = {}): Promise<TResult> {
        return sendJson('POST', `${this.process.controlUrl}/${name}`, parameters);
    }
}
