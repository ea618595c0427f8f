import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { PagedList } from './PagedList';
import { Row } from './Row';
import { Text } from './Text';

async function renderList(items: string[], status: object = {}): Promise<void> {
    renderWithProviders(
        <PagedList
            query={{
                data: items,
                isError: false,
                isFetching: false,
                refetch: jest.fn(),
                ...status,
            }}
            subject="people"
            items={items}
            getKey={(name) => name}
            getSectionTitle={(name) => name.charAt(0)}
            renderItem={(name) => <Row title={name} />}
            empty={<Text>No people yet.</Text>}
        />,
    );
    // FlashList finishes loading in an animation frame.
    await act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}

describe('PagedList', () => {
    it('shows one caption for consecutive items of a section', async () => {
        await renderList(['Alex', 'Ana', 'Ben']);
        expect(await screen.findAllByRole('heading')).toHaveLength(2);
    });

    it('shows the empty state when the response has no items', async () => {
        await renderList([]);
        expect(await screen.findByText('No people yet.')).toBeOnTheScreen();
    });

    it('shows a skeleton instead of the empty state before the first response', async () => {
        await renderList([], { data: undefined });
        expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
    });

    it('requests the next page when the end is visible', async () => {
        const fetchNextPage = jest.fn();
        await renderList(['Alex'], { hasNextPage: true, fetchNextPage });
        await waitFor(() => expect(fetchNextPage).toHaveBeenCalled());
    });

    it('does not cancel a refetch to load the next page', async () => {
        const fetchNextPage = jest.fn();
        await renderList(['Alex'], { hasNextPage: true, isFetching: true, fetchNextPage });
        await waitFor(() => expect(fetchNextPage).toHaveBeenCalledWith({ cancelRefetch: false }));
    });

    it('requests a failed page again on Retry', async () => {
        const fetchNextPage = jest.fn();
        await renderList(['Alex'], {
            hasNextPage: true,
            isError: true,
            isFetchNextPageError: true,
            fetchNextPage,
        });
        const retryButton = await screen.findByRole('button', { name: 'Retry' });
        fetchNextPage.mockClear();
        fireEvent.press(retryButton);
        expect(fetchNextPage).toHaveBeenCalledTimes(1);
    });
});
