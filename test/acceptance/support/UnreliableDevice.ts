import { overlayGoals } from '@/outbox/operations/goals';
import { overlayJournalRecords } from '@/outbox/operations/journal';
import { overlayPlanSections } from '@/outbox/operations/plan';
import { getGoalListOptions } from '@/query/goalQueries';
import { getJournalListOptions } from '@/query/journalQueries';
import { getListItems } from '@/query/pagedList';
import { getPlanOptions } from '@/query/planQueries';
import { startSessionManager, type SessionManager } from '@/session/sessionManager';
import type { UserSession } from '@/session/types';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { storeSession } from '../../../dev/storeSession';
import type { TestServer, TestUser } from '../../support/TestServer';

export const FAULTS = ['none', 'dropRequest', 'loseResponse'] as const;

type Fault = (typeof FAULTS)[number];

export interface VisibleRecord {
    id: string;
    text: string;
    isCompleted?: boolean;
    syncState: string;
}

/** The app's session, outbox and cache without its screens, behind a network with faults. */
export class UnreliableDevice {
    readonly services: FakeServices;
    /** The records that the server answered with a tombstone, even when that response was lost. */
    readonly deletedIds = new Set<string>();
    private manager!: SessionManager;

    /** Each write consumes one of `faults`. After the last, the network is reliable. */
    constructor(
        private readonly server: TestServer,
        private readonly faults: Fault[],
    ) {
        this.services = createFakeServices({
            apiBaseUrl: server.apiUrl,
            fetch: (request: Request) => this.sendRequest(request),
        });
    }

    get session(): UserSession {
        return this.manager.store.getState().session!;
    }

    async start(user: TestUser): Promise<void> {
        this.services.clock.setTime(await this.server.getTime());
        await storeSession(this.services, await this.server.getSession(user));
        this.manager = await startSessionManager(this.services);
    }

    async restart(): Promise<void> {
        await this.manager.stop();
        this.manager = await startSessionManager(this.services);
    }

    stop(): Promise<void> {
        return this.manager.stop();
    }

    /** Refetches, then returns the records as the screens would show them. */
    async loadRecords(): Promise<VisibleRecord[]> {
        const { api, queryClient, outbox, userId } = this.session;
        await queryClient.cancelQueries();
        await queryClient.invalidateQueries({ refetchType: 'none' });
        const [journal, gratitude, goals, plan] = await Promise.all([
            queryClient.fetchInfiniteQuery(getJournalListOptions(api, 'journal', userId)),
            queryClient.fetchInfiniteQuery(getJournalListOptions(api, 'gratitude', userId)),
            queryClient.fetchInfiniteQuery(getGoalListOptions(api, userId)),
            queryClient.fetchQuery(getPlanOptions(api, userId)),
        ]);
        const entries = outbox.getEntries();
        return [
            ...overlayJournalRecords('journal', getListItems(journal), entries),
            ...overlayJournalRecords('gratitude', getListItems(gratitude), entries),
            ...overlayGoals(userId, getListItems(goals), entries).map((goal) => ({
                ...goal,
                text: goal.title,
                isCompleted: goal.status === 'completed',
            })),
            ...overlayPlanSections(plan, entries).map((section) => ({
                ...section,
                id: section.name,
            })),
        ];
    }

    private async sendRequest(request: Request): Promise<Response> {
        const fault = request.method === 'GET' ? 'none' : this.faults.shift();
        if (fault === 'dropRequest') {
            throw new TypeError('The request was dropped.');
        }
        const response = await fetch(request);
        const body = await response.clone().json();
        if (body.deletedAt) {
            this.deletedIds.add(body.id);
        }
        if (fault === 'loseResponse') {
            throw new TypeError('The response was lost.');
        }
        return response;
    }
}
