import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { TestUser } from '../support/TestServer';
import { pressButton, pressTab } from './support/controlSteps';
import { createDevice, launchApp, server } from './support/harness';

type TestElement = ReturnType<typeof screen.getByText>;

/** Stores `bodies` without announcing them, as if the socket had missed them. */
async function insertMessages(sender: TestUser, member: TestUser, bodies: string[]) {
    await server.query(
        `WITH conversation AS (
            INSERT INTO conversations (org_id, member_id, last_sequence, last_message_at)
            SELECT org_id, id, cardinality($3::text[]), $4 FROM users WHERE id = $2
            ON CONFLICT (member_id) DO UPDATE
                SET last_sequence = conversations.last_sequence + excluded.last_sequence
            RETURNING *
        )
        INSERT INTO messages (org_id, member_id, conversation_id, sequence, sender_id, client_id, body, created_at)
        SELECT org_id, member_id, id, last_sequence - cardinality($3) + index, $1, gen_random_uuid(), body, $4
        FROM conversation, unnest($3) WITH ORDINALITY AS bodies (body, index)`,
        [sender.id, member.id, bodies, new Date(await server.getTime()).toISOString()],
    );
}

async function listStoredBodies() {
    const rows = await server.query('SELECT body FROM messages ORDER BY sequence');
    return rows.map(({ body }) => body);
}

const createBodies = (count: number) =>
    Array.from({ length: count }, (_, index) => `Note ${index + 1}`);
const getComposer = () => screen.getByLabelText(/^Message (your care team|Jordan|this member)$/);

function getRowTop(element: TestElement): number {
    const { top } = StyleSheet.flatten(element.props.style) ?? {};
    return top ?? getRowTop(element.parent!);
}

/** FlashList recycles its rows, so the order on screen is not the order in the tree. */
function listShownTexts(pattern: RegExp) {
    return screen
        .getAllByText(pattern)
        .sort((left, right) => getRowTop(left) - getRowTop(right))
        .map(({ props }) => props.children);
}

async function openMessages() {
    await pressTab(/^Messages/);
    await screen.findByLabelText('Message your care team');
}

async function openConversation() {
    await pressTab(/^Inbox/);
    await pressButton(/^Jordan Reyes, \d+ unread/);
    await screen.findByLabelText('Message Jordan');
}

async function sendMessage(body: string) {
    fireEvent.changeText(getComposer(), body);
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    await screen.findByText(body);
}

describe('a member', () => {
    it('Acceptance check 11: a message sent offline shows as sending, then delivers once on reconnect', async () => {
        const device = await launchApp((await server.createProgram()).member);
        await openMessages();
        await device.setOnline(false);

        await sendMessage('On my way down.');
        expect(screen.getByText('Sending…')).toBeOnTheScreen();
        expect(await listStoredBodies()).toEqual([]);

        await device.setOnline(true);
        await screen.findByText('Sent');
        expect(screen.getAllByText('On my way down.')).toHaveLength(1);
        expect(await listStoredBodies()).toEqual(['On my way down.']);
    });

    it('keeps an unsent message through a killed app', async () => {
        const device = await launchApp((await server.createProgram()).member);
        await openMessages();
        await device.setOnline(false);
        await sendMessage('Save me a seat.');
        await device.relaunch();
        await device.setOnline(true);
        await waitFor(async () => expect(await listStoredBodies()).toEqual(['Save me a seat.']));
    });

    it('sends one message when Send is tapped three times', async () => {
        await launchApp((await server.createProgram()).member);
        await openMessages();
        fireEvent.changeText(getComposer(), 'Once');
        const sendButton = screen.getByRole('button', { name: 'Send' });
        await act(async () => [1, 2, 3].forEach(() => fireEvent.press(sendButton)));
        await screen.findByText('Sent');
        await sendMessage('Next');
        await waitFor(async () => expect(await listStoredBodies()).toEqual(['Once', 'Next']));
    });

    it('has a long message and two short ones in the same order on both phones after a poor connection', async () => {
        const { member, coach } = await server.createProgram();
        const bodies = [`Note ${'long '.repeat(790)}end`, 'Note two', 'Note three'];
        const device = await createDevice();
        const { createSocket } = device.services;
        const transmittedFrames = new Set<string>();
        // The connection drops right after the first transmission of each message.
        device.services.createSocket = (url, token) => {
            const socket = createSocket(url, token);
            const send = socket.send.bind(socket);
            socket.send = (data) => {
                send(data);
                if (data.includes('message.send') && !transmittedFrames.has(data)) {
                    transmittedFrames.add(data);
                    socket.close();
                }
            };
            return socket;
        };
        await device.launch(member);
        await openMessages();
        for (const body of bodies) {
            await sendMessage(body);
        }
        await waitFor(() => expect(screen.queryAllByText('Sending…').length).toBe(0));
        expect(listShownTexts(/^Note /)).toEqual(bodies);

        await device.kill();
        await launchApp(coach);
        await openConversation();
        await waitFor(() => expect(listShownTexts(/^Note /)).toEqual(bodies));
    });

    it('gets a draft back after a killed app', async () => {
        const device = await launchApp((await server.createProgram()).member);
        await openMessages();
        fireEvent.changeText(getComposer(), 'abc');
        await device.setAppState('background');
        await device.setAppState('active');
        await device.relaunch();
        await openMessages();
        expect(getComposer()).toHaveDisplayValue('abc');
    });

    it('keeps the text when the phone cannot store the message', async () => {
        const device = await launchApp((await server.createProgram()).member);
        await openMessages();
        device.services.keyValueStorage.setWritesFailing(true);
        fireEvent.changeText(getComposer(), 'Please call me');
        fireEvent.press(screen.getByRole('button', { name: 'Send' }));
        await screen.findByText(/couldn’t save this on your phone/);
        expect(getComposer()).toHaveDisplayValue('Please call me');
    });

    it('cannot send more than 4,000 characters', async () => {
        await launchApp((await server.createProgram()).member);
        await openMessages();
        fireEvent.changeText(getComposer(), 'x'.repeat(4_001));
        expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    });

    it('sees "Read" once the coach has read the message', async () => {
        const { member, coach } = await server.createProgram();
        await launchApp(member);
        await openMessages();
        await sendMessage('Hello');
        await screen.findByText('Sent');
        await server.request(coach, 'PUT', `/members/${member.id}/messages/read`, { sequence: 1 });
        expect(await screen.findByText('Read')).toBeOnTheScreen();
    });

    it('clears the unread counts on Home and on the tab by opening the thread', async () => {
        const { member, coach } = await server.createProgram();
        await insertMessages(coach, member, createBodies(2));
        await launchApp(member);
        await screen.findByRole('tab', { name: 'Messages, 2 unread' });
        await pressButton(/^2 unread messages/);
        expect(await screen.findByRole('tab', { name: 'Messages' })).toBeSelected();
    });

    it('leaves a message unread while the thread is on another tab', async () => {
        const { member, coach } = await server.createProgram();
        const device = await launchApp(member);
        await openMessages();
        fireEvent.press(screen.getByRole('tab', { name: 'Home' }));
        await device.setOnline(false);
        await insertMessages(coach, member, ['Hello']);
        await device.setOnline(true);
        await screen.findByText('Hello', { includeHiddenElements: true });
        await screen.findByRole('tab', { name: 'Messages, 1 unread' });
        expect(await server.query('SELECT * FROM conversation_reads')).toEqual([]);
    });

    it('misses none of more than a page of messages that arrived while offline', async () => {
        const { member, coach } = await server.createProgram();
        const bodies = createBodies(60);
        await insertMessages(coach, member, bodies.slice(0, 2));
        const device = await launchApp(member);
        await openMessages();
        await screen.findByText('Note 2');
        await device.setOnline(false);
        await insertMessages(coach, member, bodies.slice(2));
        await device.setOnline(true);
        await screen.findByText('Note 60');
        await act(async () =>
            screen.queryAllByText('Show earlier messages').forEach((link) => fireEvent.press(link)),
        );
        await waitFor(() => expect(listShownTexts(/^Note /)).toEqual(bodies));
    });

    it('is signed out at once when deactivated', async () => {
        const { member } = await server.createProgram();
        await launchApp(member);
        await openMessages();
        await sendMessage('Hello');
        await screen.findByText('Sent');
        await server.query("UPDATE users SET status = 'deactivated' WHERE id = $1", [member.id]);
        expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    });
});

describe('a coach', () => {
    async function launchConversation() {
        const { member, coach } = await server.createProgram();
        await insertMessages(member, member, ['Are you around?']);
        const device = await launchApp(coach);
        await openConversation();
        await screen.findByTestId('message-list');
        return { member, coach, device };
    }

    const assignCoach = (member: TestUser, coachId: string | null) =>
        server.query('UPDATE users SET coach_id = $2 WHERE id = $1', [member.id, coachId]);

    async function launchRefusedMessage() {
        const { member, coach, device } = await launchConversation();
        await device.setOnline(false);
        await sendMessage('I am.');
        await assignCoach(member, null);
        await device.setOnline(true);
        await screen.findByText('Not sent.');
        return { member, coach };
    }

    it("loses a reassigned member's open conversation", async () => {
        const { member } = await launchConversation();
        await assignCoach(member, null);
        await screen.findByText('This conversation isn’t available');
        expect(
            screen.queryByText('Are you around?', { includeHiddenElements: true }),
        ).not.toBeOnTheScreen();
    });

    it('retries a refused message', async () => {
        const { member, coach } = await launchRefusedMessage();
        await assignCoach(member, coach.id);
        fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
        await waitFor(async () =>
            expect(await listStoredBodies()).toEqual(['Are you around?', 'I am.']),
        );
    });

    it('deletes a refused message after confirming', async () => {
        await launchRefusedMessage();
        fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
        await pressButton('Delete message');
        await waitFor(() =>
            expect(screen.queryAllByText('I am.', { includeHiddenElements: true }).length).toBe(0),
        );
    });

    it('is told in the Inbox about a refused message', async () => {
        await launchRefusedMessage();
        fireEvent.press(screen.getByRole('button', { name: 'Back' }));
        expect(await screen.findByText('1 message not sent')).toBeOnTheScreen();
    });
});
