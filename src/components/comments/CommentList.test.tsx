import { fireEvent, screen } from '@testing-library/react-native';
import { renderSignedIn } from '../../../test/support/renderSignedIn';
import { CommentList } from './CommentList';

const COMMENT = {
    id: 'comment-1',
    checkInId: 'check-in-1',
    authorId: 'coach-1',
    authorName: 'Maya Okafor',
    text: 'Well done.',
    createdAt: '2027-01-11T20:00:00.000Z',
};

function renderComments(items, role = 'member') {
    return renderSignedIn(<CommentList memberId="member-1" checkInId="check-in-1" />, {
        user: { role },
        responses: { 'GET /members/member-1/comments': { items, nextCursor: null } },
    });
}

it("shows only this check-in's comments, oldest first", async () => {
    await renderComments([
        { ...COMMENT, id: 'comment-3', text: 'Text 3', checkInId: 'check-in-2' },
        { ...COMMENT, id: 'comment-2', text: 'Text 2' },
        { ...COMMENT, text: 'Text 1' },
    ]);

    const texts = await screen.findAllByText(/^Text/);

    expect(texts.map(({ props }) => props.children)).toEqual(['Text 1', 'Text 2']);
});

it('names an erased author "Former staff member"', async () => {
    await renderComments([{ ...COMMENT, authorId: null, authorName: null }]);

    expect(await screen.findByText('Former staff member')).toBeOnTheScreen();
});

it('gives a member no composer', async () => {
    await renderComments([COMMENT]);
    await screen.findByText(COMMENT.text);

    expect(screen.queryByRole('button', { name: 'Add a comment' })).toBeNull();
});

it('asks for text instead of sending a blank comment', async () => {
    await renderComments([], 'coach');
    fireEvent.press(await screen.findByRole('button', { name: 'Add a comment' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Send comment' }));

    expect(await screen.findByText('Write a comment first.')).toBeOnTheScreen();
});
