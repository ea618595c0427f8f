import { screen } from '@testing-library/react-native';
import type { TabScreenProps } from '@/navigation/types';
import { JournalScreen } from '@/screens/member/JournalScreen';
import { measureScreenRenders } from './measureScreenRenders';

const LATEST_TIME = Date.parse('2027-01-10T20:00:00.000Z');
const DAY_MS = 86_400_000;
const PARAGRAPH = 'Walked past the old place on the way home and just kept walking. '.repeat(10);

// A phone's viewport. The default one fits 100 rows, so the two sizes would draw different counts.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 108 }),
}));

function createEntry(index: number) {
    const createdAt = new Date(LATEST_TIME - index * DAY_MS).toISOString();
    const body = `Entry ${index}. ${PARAGRAPH}`;
    return { id: `entry-${index}`, body, createdAt, updatedAt: createdAt, deletedAt: null };
}

// The stub serves every row in one response, as if the member had scrolled through all of them.
it.each([50, 5_000])('Journal with %i rows', async (rowCount) => {
    const items = Array.from({ length: rowCount }, (_, index) => createEntry(index));
    await measureScreenRenders(
        <JournalScreen {...({ route: {} } as TabScreenProps<'Journal'>)} />,
        { responses: { 'GET /me/journal-entries': { items, nextCursor: null } } },
        () => screen.findByText(/^Entry 0\./),
    );
});
