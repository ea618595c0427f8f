import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import type { StackScreenProps, TabScreenProps } from '@/navigation/types';
import { NotificationsScreen } from '@/screens/account/NotificationsScreen';
import { AuditLogScreen } from '@/screens/admin/AuditLogScreen';
import { PeopleScreen } from '@/screens/admin/PeopleScreen';
import { JournalScreen } from '@/screens/member/JournalScreen';
import { AlertsScreen } from '@/screens/staff/AlertsScreen';
import { InboxScreen } from '@/screens/staff/InboxScreen';
import { RosterScreen } from '@/screens/staff/RosterScreen';
import {
    createAlert,
    createAuditEntry,
    createConversation,
    createJournalEntry,
    createMember,
    createNotification,
    createPerson,
    TODAY,
} from './listRows';
import { measureScreenRenders } from './measureScreenRenders';

interface ListBenchmark {
    name: string;
    element: ReactElement;
    path: string;
    createRow: (index: number) => object;
    /** The response's fields beside `items` and `nextCursor`. */
    createTotals?: (rowCount: number) => object;
    role?: Schemas['Role'];
    firstRowText?: RegExp;
}

const LISTS: ListBenchmark[] = [
    {
        name: 'Roster',
        element: <RosterScreen />,
        path: '/members',
        createRow: createMember,
        createTotals: (rowCount) => ({
            totals: {
                localDate: TODAY,
                memberCount: rowCount,
                checkedInCount: rowCount,
                needsSupportCount: rowCount / 10,
            },
        }),
    },
    {
        name: 'Alerts',
        element: <AlertsScreen />,
        path: '/alerts',
        createRow: createAlert,
        createTotals: (rowCount) => ({ openCount: rowCount }),
    },
    {
        name: 'Inbox',
        element: <InboxScreen />,
        path: '/conversations',
        createRow: createConversation,
    },
    { name: 'People', element: <PeopleScreen />, path: '/users', createRow: createPerson },
    {
        name: 'Audit log',
        element: <AuditLogScreen />,
        path: '/audit-log',
        createRow: createAuditEntry,
    },
    {
        name: 'Notifications',
        element: <NotificationsScreen {...({ route: {} } as StackScreenProps<'Notifications'>)} />,
        path: '/me/notifications',
        createRow: createNotification,
    },
    {
        name: 'Journal',
        element: <JournalScreen {...({ route: {} } as TabScreenProps<'Journal'>)} />,
        path: '/me/journal-entries',
        createRow: createJournalEntry,
        role: 'member',
        firstRowText: /^Entry 0\./,
    },
];

// Each measures the renders from mounting to the first row. The stub serves every row in one
// response, as if the user had scrolled through all of them.
for (const list of LISTS) {
    const { role = 'admin', firstRowText = /Member 0/ } = list;

    it.each([50, 5_000])(`${list.name} with %i rows`, async (rowCount) => {
        const items = Array.from({ length: rowCount }, (_, index) => list.createRow(index));
        const responses = {
            'GET /houses': { items: [] },
            [`GET ${list.path}`]: { items, nextCursor: null, ...list.createTotals?.(rowCount) },
        };
        await measureScreenRenders(list.element, { user: { role }, responses }, () =>
            screen.findAllByText(firstRowText),
        );
    });
}
