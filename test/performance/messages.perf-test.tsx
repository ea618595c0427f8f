import { fireEvent, screen } from '@testing-library/react-native';
import { MessagesScreen } from '@/screens/member/MessagesScreen';
import { createMessage, MEMBER_ID } from '../support/socketFixture';
import { measureScreenRenders } from './measureScreenRenders';

/** The stub serves the whole thread in one response, where the server would send 50 messages. */
function measureThread(messageCount: number, interact?: () => void) {
    const items = Array.from({ length: messageCount }, (_, index) =>
        createMessage(messageCount - index, { readBy: [MEMBER_ID] }),
    );
    const responses = { [`GET /members/${MEMBER_ID}/messages`]: { items, nextCursor: null } };
    return measureScreenRenders(<MessagesScreen />, { responses }, async () => {
        await screen.findByText(`Message ${messageCount}`);
        interact?.();
    });
}

it.each([50, 5_000])('Thread with %i messages', async (messageCount) => {
    await measureThread(messageCount);
});

it('Thread with 5000 messages, then 20 keystrokes', async () => {
    await measureThread(5_000, () => {
        const composer = screen.getByLabelText('Message your care team');
        for (let length = 1; length <= 20; length += 1) {
            fireEvent.changeText(composer, 'a'.repeat(length));
        }
    });
});
