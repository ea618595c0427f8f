import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD, type TestProgram } from '../support/TestServer';
import { fillField, pressButton, pressTab } from './support/controlSteps';
import { launchApp, server } from './support/harness';
import type { TestDevice } from './support/TestDevice';

const JOURNAL_TEXT = 'Walked past the old place and kept walking.';

let program: TestProgram;

beforeEach(async () => {
    program = await server.createProgram();
});

async function openAccountRow(name: string | RegExp): Promise<void> {
    await pressButton('Account');
    await pressButton(name);
}

async function saveJournalEntry(): Promise<void> {
    const time = new Date(await server.getTime()).toISOString();
    await server.request(program.member, 'PUT', `/me/journal-entries/${randomUUID()}`, {
        body: JOURNAL_TEXT,
        createdAt: time,
        updatedAt: time,
    });
}

function requestDeletion(): Promise<{ id: string }> {
    return server.request(program.member, 'POST', '/me/deletion-request', {
        password: TEST_PASSWORD,
    });
}

async function eraseMember(): Promise<void> {
    const { id } = await requestDeletion();
    await server.request(program.admin, 'POST', `/deletion-requests/${id}/complete`);
    await server.runQueuedJobs();
}

function listRequests(): Promise<object[]> {
    return server.query('SELECT status, is_opened_by_admin FROM deletion_requests');
}

function dumpStorage({ services }: TestDevice): string {
    return JSON.stringify([
        services.keyValueStorage.getContents(),
        services.secureStorage.getContents(),
    ]);
}

describe('Who can see my data', () => {
    it('lists the staff with access, and no others', async () => {
        await launchApp(program.member);
        await openAccountRow('Who can see my data');

        expect(await screen.findByText('Ruth Adler')).toBeOnTheScreen();
        expect(screen.getByText('Your house manager')).toBeOnTheScreen();
        expect(screen.queryByText('Luis Ortega')).not.toBeOnTheScreen();
    });

    it("shows a coach's read", async () => {
        await server.request(program.coach, 'GET', `/members/${program.member.id}/plan`);
        await launchApp(program.member);
        await openAccountRow('Who can see my data');

        expect(await screen.findByText('Maya Okafor viewed your recovery plan')).toBeOnTheScreen();
    });
});

describe('Export', () => {
    it('shares one file with the journal, and stores no readable copy', async () => {
        await saveJournalEntry();
        const device = await launchApp(program.member);
        await openAccountRow('Export my data');
        await pressButton('Export');

        await waitFor(() =>
            expect(device.services.files.sharedFiles).toMatchObject([
                { content: expect.stringContaining(JOURNAL_TEXT) },
            ]),
        );
        await device.setAppState('background');
        expect(dumpStorage(device)).not.toContain(JOURNAL_TEXT);
    });

    it('offers Retry when offline', async () => {
        const device = await launchApp(program.member);
        await openAccountRow('Export my data');
        await device.setOnline(false);
        await pressButton('Export');
        await screen.findByText(/We couldn’t connect/);
        await device.setOnline(true);
        await pressButton('Retry');

        await waitFor(() => expect(device.services.files.sharedFiles).toHaveLength(1));
    });
});

describe('Deletion', () => {
    async function submitRequest(password: string): Promise<void> {
        await openAccountRow('Request data deletion');
        await fillField('Your password', password);
        await pressButton('Request deletion');
    }

    it('states the date after the password is confirmed', async () => {
        await launchApp(program.member);
        await submitRequest(TEST_PASSWORD);

        expect(
            await screen.findByText('Your data will be deleted on February 10, 2027'),
        ).toBeOnTheScreen();
    });

    it('requests nothing, and stays signed in, after a wrong password', async () => {
        await launchApp(program.member);
        await submitRequest('not my password at all');

        expect(await screen.findByText(/That password isn’t right/)).toBeOnTheScreen();
        expect(await listRequests()).toEqual([]);
    });

    it('tells the last administrator what to do first', async () => {
        await launchApp(program.admin);
        await submitRequest(TEST_PASSWORD);

        expect(await screen.findByText(/Make someone else one first/)).toBeOnTheScreen();
    });

    it('can be cancelled', async () => {
        await requestDeletion();
        await launchApp(program.member);
        await openAccountRow(/^Deletion requested/);
        await pressButton('Cancel deletion');

        await screen.findByRole('button', { name: 'Request deletion' });
        expect(await listRequests()).toEqual([]);
    });

    it("is completed at once from the administrator's list", async () => {
        await requestDeletion();
        await launchApp(program.admin);
        await pressTab('People');
        await pressTab('Program');
        await pressButton(/^Deletion requests/);
        await pressButton('Delete now, Jordan Reyes');
        await pressButton('Delete permanently');
        await screen.findByText('Due now');
        await server.runQueuedJobs();

        expect(await screen.findByText('No deletion requests.')).toBeOnTheScreen();
    });

    it('is scheduled by an administrator for a deactivated person', async () => {
        await server.request(program.admin, 'PATCH', `/users/${program.member.id}`, {
            status: 'deactivated',
        });
        await launchApp(program.admin);
        await pressTab('People');
        await pressButton(/^Jordan Reyes/);
        await pressButton('Delete their data');
        await pressButton('Schedule deletion');

        expect(await screen.findByText('Due on February 10, 2027')).toBeOnTheScreen();
    });
});

describe('account_erased', () => {
    async function expectWipedDevice(device: TestDevice): Promise<void> {
        await screen.findByRole('button', { name: 'Sign in' });
        await waitFor(() => {
            expect(dumpStorage(device)).not.toContain(program.member.id);
            expect(dumpStorage(device)).not.toContain(program.member.token);
        });
    }

    it('wipes the cache, the unsent writes, the drafts and the key', async () => {
        const device = await launchApp(program.member);
        await device.setOnline(false);
        await pressTab(/^Messages/);
        await fillField('Message your care team', 'Unsent message');
        await pressButton('Send');
        await screen.findByText(/^Sending/);
        await fillField('Message your care team', 'Draft message');
        await device.setAppState('background');
        await waitFor(() => expect(dumpStorage(device)).toMatch(/\.outbox\./));
        await waitFor(() => expect(dumpStorage(device)).toMatch(/\.draft\./));

        await eraseMember();
        await device.setAppState('active');
        await device.setOnline(true);

        await expectWipedDevice(device);
    });

    it('wipes an open app without any action by its user', async () => {
        const device = await launchApp(program.member);
        await screen.findByRole('tab', { name: 'Home' });

        await eraseMember();

        await expectWipedDevice(device);
    });
});
