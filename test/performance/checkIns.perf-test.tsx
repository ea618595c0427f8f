import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { measureAsyncFunction } from 'reassure';
import { HistoryScreen } from '@/screens/member/HistoryScreen';
import { addLocalDays } from '@/utils/localDates';
import { App } from '../../App';
import { renderSignedIn } from '../support/renderSignedIn';
import { measureScreenRenders } from './measureScreenRenders';

const MEMBER_ID = 'member';
const YESTERDAY = '2027-01-10';
const FIRST_PAGE_ROW_COUNT = 105;

/** Seven daily check-ins and a weekly one for each week, newest first. */
function createCheckIn(index: number) {
    const localDate = addLocalDays(YESTERDAY, -(index - Math.ceil(index / 8)));
    const savedAt = `${localDate}T20:00:00.000Z`;
    return {
        id: `check-in-${index}`,
        kind: index % 8 === 0 ? 'weekly' : 'daily',
        localDate,
        mood: 2 + (index % 4),
        craving: index % 8,
        sleepHours: 7,
        note: 'Long shift, but I made the evening meeting.',
        commentCount: index % 5 === 0 ? 1 : 0,
        createdAt: savedAt,
        updatedAt: savedAt,
    };
}

/** The stub serves every row in one response. */
function createSessionOptions(rowCount: number) {
    const period = { id: 'period', startDate: '2026-11-25', endedAt: null };
    const checkIns = Array.from({ length: rowCount }, (_, index) => createCheckIn(index));
    return {
        user: { id: MEMBER_ID },
        responses: {
            [`GET /members/${MEMBER_ID}/check-ins`]: { items: checkIns, nextCursor: null },
            [`GET /members/${MEMBER_ID}/sobriety-periods`]: { items: [period], nextCursor: null },
        },
    };
}

/** Returns an offline device whose encrypted cache holds Home's data. */
async function createOfflineDevice() {
    const services = await renderSignedIn(<></>, createSessionOptions(FIRST_PAGE_ROW_COUNT));
    await cleanupAsync();
    render(<App services={services} />);
    await screen.findByText('47');
    await screen.findByText('Sun');
    await act(async () => services.network.setOnline(false));
    await cleanupAsync();
    return services;
}

it('Cold start to Home from the cache', async () => {
    const services = await createOfflineDevice();
    await measureAsyncFunction(
        async () => {
            render(<App services={services} />);
            await screen.findByText('47', {}, { interval: 1 });
        },
        { afterEach: cleanupAsync },
    );
});

it('Saving a check-in until Home shows Done', async () => {
    await measureAsyncFunction(
        async () => {
            fireEvent.press(screen.getByText('Save check-in'));
            await screen.findByText('Done', {}, { interval: 1 });
        },
        {
            async beforeEach() {
                render(<App services={await createOfflineDevice()} />);
                fireEvent.press(await screen.findByText('Check in'));
                await act(async () => fireEvent.press(screen.getByLabelText('Good')));
            },
            afterEach: cleanupAsync,
        },
    );
});

it.each([50, 5_000])('History with %i rows', async (rowCount) => {
    await measureScreenRenders(<HistoryScreen />, createSessionOptions(rowCount), () =>
        screen.findByText('Saturday, Jan 9'),
    );
});
