import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { QueryContent } from './QueryContent';
import type { QueryStatus } from './QueryError';
import { Text } from './Text';

function renderQuery(
    status: Partial<QueryStatus<string>>,
    { isOnline = true, isFullScreen = false } = {},
): void {
    const services = createFakeServices();
    services.network.setOnline(isOnline);
    const query = {
        data: undefined,
        isError: false,
        isFetching: false,
        refetch: jest.fn(),
        ...status,
    };
    renderWithProviders(
        <QueryContent query={query} subject="your goals" isFullScreen={isFullScreen}>
            {(data) => <Text>{data}</Text>}
        </QueryContent>,
        services,
    );
}

describe('QueryContent', () => {
    it('shows a skeleton before the first response', () => {
        renderQuery({});
        expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    });

    it('keeps cached content below a refresh error', () => {
        renderQuery({ data: 'Call my sister', isError: true });
        expect(screen.getByText('We couldn’t refresh your goals.')).toBeOnTheScreen();
        expect(screen.getByText('Call my sister')).toBeOnTheScreen();
    });

    it('refetches on Retry', () => {
        const refetch = jest.fn();
        renderQuery({ isError: true, refetch });
        fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
        expect(refetch).toHaveBeenCalledTimes(1);
    });

    it('refetches on Retry from a full-screen error', () => {
        const refetch = jest.fn();
        renderQuery({ isError: true, refetch }, { isFullScreen: true });
        fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
        expect(refetch).toHaveBeenCalledTimes(1);
    });

    it('shows no error over cached content while offline', () => {
        renderQuery({ data: 'Call my sister', isError: true }, { isOnline: false });
        expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    });

    it('explains an empty cache while offline', () => {
        renderQuery({ isError: true }, { isOnline: false });
        expect(screen.getByText('No connection')).toBeOnTheScreen();
    });
});
