import { screen } from '@testing-library/react-native';
import { AlertsScreen } from '@/screens/staff/AlertsScreen';
import { RosterScreen } from '@/screens/staff/RosterScreen';
import { measureScreenRenders } from './measureScreenRenders';

const ROW_COUNTS = [50, 5_000];
const TODAY = '2027-01-11';
const TIME = '2027-01-11T20:00:00.000Z';

// A phone's viewport. The default one fits 100 rows, so the two sizes would draw different counts.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

function createMember(index) {
    return {
        id: `member-${index}`,
        displayName: `Member ${index}`,
        lastCheckInAt: TIME,
        hasCheckedInToday: true,
        sobrietyStartDate: '2026-11-25',
        alertTypes: index % 10 === 0 ? ['high_craving'] : [],
    };
}

function createAlert(index) {
    return {
        id: `alert-${index}`,
        memberId: `member-${index}`,
        memberName: `Member ${index}`,
        type: 'high_craving',
        status: 'open',
        occurrences: [{ localDate: TODAY, mood: 2, craving: 9, sleepHours: 4.5 }],
        occurrenceCount: 1,
        lastOccurredAt: TIME,
        acknowledgedAt: null,
        resolvedAt: null,
    };
}

function createPage(rowCount, createRow) {
    return {
        items: Array.from({ length: rowCount }, (_, index) => createRow(index)),
        nextCursor: null,
    };
}

/** Measures the renders from mounting to the first row, with every row in one response. */
function measureFirstRow(element, responses) {
    return measureScreenRenders(
        element,
        { user: { role: 'admin' }, responses: { 'GET /houses': { items: [] }, ...responses } },
        () => screen.findByText('Member 0'),
    );
}

it.each(ROW_COUNTS)('Roster with %i rows', async (rowCount) => {
    const totals = {
        localDate: TODAY,
        memberCount: rowCount,
        checkedInCount: rowCount,
        needsSupportCount: rowCount / 10,
    };
    await measureFirstRow(<RosterScreen />, {
        'GET /members': { ...createPage(rowCount, createMember), totals },
    });
});

it.each(ROW_COUNTS)('Alerts with %i rows', async (rowCount) => {
    await measureFirstRow(<AlertsScreen />, {
        'GET /alerts': { ...createPage(rowCount, createAlert), openCount: rowCount },
    });
});
