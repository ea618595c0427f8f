import { fireEvent, screen } from '@testing-library/react-native';
import type { Message } from '@/api/realtimeClient';
import * as messageHistory from '@/components/messages/MessageHistory';
import * as messageRow from '@/components/messages/MessageRow';
import { renderSignedIn } from '../../../test/support/renderSignedIn';
import { createMessage, MEMBER_ID } from '../../../test/support/socketFixture';
import { MessagesScreen } from './MessagesScreen';

async function renderThread(fields: Partial<Message> = {}) {
    const items = [createMessage(1, { readBy: [MEMBER_ID], ...fields })];
    await renderSignedIn(<MessagesScreen />, {
        responses: { [`GET /members/${MEMBER_ID}/messages`]: { items, nextCursor: null } },
    });
    await screen.findByText('Message 1');
}

afterEach(() => jest.restoreAllMocks());

it('re-renders only the composer while typing', async () => {
    const renderSpies = [
        jest.spyOn(messageHistory, 'MessageHistory'),
        jest.spyOn(messageRow, 'MessageRow'),
    ];
    await renderThread();
    const renderCounts = renderSpies.map(({ mock }) => mock.calls.length);

    fireEvent.changeText(screen.getByLabelText('Message your care team'), 'abc');

    expect(renderCounts).not.toContain(0);
    expect(renderSpies.map(({ mock }) => mock.calls.length)).toEqual(renderCounts);
});

it("shows a staff message's author and role", async () => {
    await renderThread();
    expect(screen.getByText(/^Maya\s+Coach · /)).toBeOnTheScreen();
});

it('shows an erased author as a former staff member', async () => {
    await renderThread({ senderId: null, senderName: null, senderRole: null });
    expect(screen.getByText('Former staff member')).toBeOnTheScreen();
});

it('says that the thread is not watched around the clock', async () => {
    await renderThread();
    expect(screen.getByRole('link', { name: /around the clock\. Get help now/ })).toBeOnTheScreen();
});
