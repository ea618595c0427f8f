import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { TestUser } from '../support/TestServer';
import { saveTodayCheckIn } from './support/checkInSteps';
import { fillField, pressButton, pressTab } from './support/controlSteps';
import { createDevice, launchApp, server } from './support/harness';

const COMMENT = 'Thank you for telling me.';

async function openMemberDetail(staff: TestUser) {
    const device = await launchApp(staff);
    await pressButton(/^Jordan Reyes/);
    return device;
}

async function typeComment() {
    await pressButton('Add a comment');
    await fillField('Comment', COMMENT);
}

it("Acceptance check 8: the coach sees no journal data on the member's detail", async () => {
    const { member, coach } = await server.createProgram({ placeCheckinEnabled: true });
    const time = new Date(await server.getTime()).toISOString();
    await server.request(member, 'PUT', `/me/journal-entries/${randomUUID()}`, {
        body: 'A private thought',
        createdAt: time,
        updatedAt: time,
    });
    const device = await createDevice();
    const fetchSpy = jest.spyOn(device.services, 'fetch');
    await device.launch(coach);
    await pressButton(/^Jordan Reyes/);

    for (const tabName of ['Check-ins', 'Goals', 'Plan', 'Place']) {
        await pressTab(tabName);
        await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
        expect(screen.queryAllByText(/journal|gratitude|A private thought/i)).toEqual([]);
    }

    const urls = fetchSpy.mock.calls.map(([request]) => request.url).join();
    expect(urls).toContain('/plan');
    expect(urls).not.toMatch(/journal|gratitude/);
    await expect(server.request(coach, 'GET', '/me/journal-entries')).rejects.toThrow('403');
});

it('has no Place tab when the feature is off', async () => {
    const { coach } = await server.createProgram({ placeCheckinEnabled: false });

    await openMemberDetail(coach);

    await screen.findByRole('tab', { name: 'Plan' });
    expect(screen.queryByRole('tab', { name: 'Place' })).not.toBeOnTheScreen();
});

it('shows the note, wins and challenges of a weekly check-in', async () => {
    const { member, coach } = await server.createProgram();
    const answers = { note: 'A long week', wins: 'Three meetings', challenges: 'Night shifts' };
    await saveTodayCheckIn(member, answers, 'weekly');

    await openMemberDetail(coach);

    for (const text of Object.values(answers)) {
        expect(await screen.findByText(text)).toBeOnTheScreen();
    }
});

it('shows when a late check-in arrived', async () => {
    const { member, coach } = await server.createProgram();
    await server.setTime('2027-01-12T05:10:00Z');
    await saveTodayCheckIn(member, { updatedAt: '2027-01-12T04:58:00Z' });

    await openMemberDetail(coach);

    expect(await screen.findByText(/^Arrived late/)).toBeOnTheScreen();
});

it('replaces the detail once the member has left the scope', async () => {
    const { member, coach, otherCoach, admin } = await server.createProgram();
    await saveTodayCheckIn(member, { note: 'A long day' });
    await openMemberDetail(coach);
    await screen.findByText('A long day');

    await server.request(admin, 'PATCH', `/users/${member.id}`, { coachId: otherCoach.id });

    expect(await screen.findByText('This member isn’t on your roster.')).toBeOnTheScreen();
    expect(screen.queryByText('A long day')).not.toBeOnTheScreen();
});

it('adds a comment to a check-in', async () => {
    const { member, coach } = await server.createProgram();
    await saveTodayCheckIn(member);
    await openMemberDetail(coach);
    await typeComment();

    await pressButton('Send comment');

    expect(await screen.findByText(COMMENT)).toBeOnTheScreen();
});

it('keeps a comment that failed offline, and sends it on retry', async () => {
    const { member, coach } = await server.createProgram();
    await saveTodayCheckIn(member);
    const device = await openMemberDetail(coach);
    await typeComment();
    await device.setOnline(false);
    await pressButton('Send comment');
    await screen.findByText(/couldn’t connect/);

    await device.setOnline(true);
    await pressButton('Retry');

    await screen.findByText(COMMENT);
    expect(await server.query('SELECT text FROM check_in_comments')).toEqual([{ text: COMMENT }]);
});

describe('a comment whose response was lost', () => {
    beforeEach(async () => {
        const { member, coach } = await server.createProgram();
        await saveTodayCheckIn(member);
        const device = await createDevice();
        const sendRequest = device.services.fetch;
        const fetchSpy = jest.spyOn(device.services, 'fetch');
        fetchSpy.mockImplementation(async (request) => {
            const response = await sendRequest(request);
            if (request.method === 'PUT' && request.url.includes('/comments/')) {
                fetchSpy.mockImplementation(sendRequest);
                throw new TypeError('The connection closed before the response.');
            }
            return response;
        });
        await device.launch(coach);
        await pressButton(/^Jordan Reyes/);
        await typeComment();
        await pressButton('Send comment');
        await screen.findByText(/couldn’t connect/);
    });

    async function retryAndListTexts() {
        await pressButton('Retry');
        await waitFor(() => expect(screen.queryByLabelText('Comment')).not.toBeOnTheScreen());
        const rows = await server.query('SELECT text FROM check_in_comments ORDER BY created_at');
        return rows.map(({ text }) => text);
    }

    it('is stored once on retry', async () => {
        expect(await retryAndListTexts()).toEqual([COMMENT]);
    });

    it('keeps an edit made before the retry', async () => {
        fireEvent.changeText(screen.getByLabelText('Comment'), 'Call me tonight.');

        expect(await retryAndListTexts()).toEqual([COMMENT, 'Call me tonight.']);
    });
});

it('shows a member a comment offline that they never opened online', async () => {
    const { member, coach } = await server.createProgram();
    const { id } = await saveTodayCheckIn(member);
    const path = `/members/${member.id}/check-ins/${id}/comments/${randomUUID()}`;
    await server.request(coach, 'PUT', path, { text: COMMENT });
    const device = await createDevice();
    const fetchSpy = jest.spyOn(device.services, 'fetch');
    await device.launch(member);
    await pressTab('History');
    const row = await screen.findByRole('button', { name: /^Today, daily check-in/ });
    await waitFor(() =>
        expect(fetchSpy.mock.calls.map(([request]) => request.url).join()).toContain('/comments'),
    );
    await Promise.allSettled(fetchSpy.mock.results.map(({ value }) => value));

    await device.setOnline(false);
    fireEvent.press(row);

    expect(await screen.findByText(COMMENT)).toBeOnTheScreen();
});

it("leads from a member's open alert to the Alerts tab", async () => {
    const { member, coach } = await server.createProgram();
    await saveTodayCheckIn(member, { craving: 9 });
    await openMemberDetail(coach);

    await pressButton('Go to Alerts');

    expect(await screen.findByRole('button', { name: /^Acknowledge: Jordan/ })).toBeOnTheScreen();
});

it('offers the conversation for a member without check-ins', async () => {
    const { coach } = await server.createProgram();
    await openMemberDetail(coach);

    await pressButton('Send a message');

    expect(await screen.findByLabelText('Message Jordan')).toBeOnTheScreen();
});
