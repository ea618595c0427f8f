import { saveCheckIn } from '@/outbox/operations/checkIns';
import { deleteJournalRecord, saveJournalRecord } from '@/outbox/operations/journal';
import { sendMessage } from '@/outbox/operations/messages';
import type { OutboxEntry } from '@/outbox/types';
import { StorageError } from '@/services/StorageError';
import { startSessionManager, type SessionManager } from '@/session/sessionManager';
import type { UserSession } from '@/session/types';
import { getLocalDate } from '@/utils/organizationTime';
import { createSerialQueue } from '@/utils/serialQueue';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { storeSession, type StoredSession } from '../../../dev/storeSession';
import { createNodeSocket } from '../../support/createNodeSocket';
import type { Random } from './random';

export interface Write {
    /** A journal or gratitude id, a check-in's kind, or "messages". */
    recordKey: string;
    /** Unique to the write, and empty for a deletion. */
    text: string;
}

interface JournalKey {
    kind: 'journal' | 'gratitude';
    id: string;
    createdAt: string;
}

/** One member's app without its screens: the real session, outbox, operations and socket. */
export class Phone {
    readonly services: FakeServices;
    /** The writes that a screen would have shown as saved, in order. */
    readonly savedWrites: Write[] = [];
    /** The writes for which a screen would have shown a storage error. */
    rejectedWriteCount = 0;
    private manager!: SessionManager;
    private readonly journalKeys: JournalKey[] = [];
    private readonly runExclusively = createSerialQueue();

    constructor(
        apiBaseUrl: string,
        readonly userId: string,
        private readonly random: Random,
    ) {
        this.services = createFakeServices({ apiBaseUrl, createSocket: createNodeSocket });
    }

    async start(session: StoredSession): Promise<void> {
        await storeSession(this.services, session);
        this.manager = await startSessionManager(this.services);
    }

    stop(): Promise<void> {
        return this.manager.stop();
    }

    /** Storage fails while the app stops, because a killed app saves nothing on its way out. */
    killAndRelaunch(): Promise<void> {
        return this.runExclusively(async () => {
            this.services.keyValueStorage.setWritesFailing(true);
            await this.manager.stop();
            this.services.keyValueStorage.setWritesFailing(false);
            this.manager = await startSessionManager(this.services);
        });
    }

    getUnsentEntries(): readonly OutboxEntry[] {
        return this.getSession().outbox.getEntries();
    }

    saveRandomWrite(): Promise<void> {
        return this.runExclusively(async () => {
            const text = `Write ${this.savedWrites.length + this.rejectedWriteCount}`;
            try {
                this.savedWrites.push(await this.enqueueRandomWrite(text));
            } catch (error) {
                if (!(error instanceof StorageError)) {
                    throw error;
                }
                this.rejectedWriteCount += 1;
            }
        });
    }

    private getSession(): UserSession {
        const { session, signOutReason } = this.manager.store.getState();
        if (!session) {
            throw new Error(`The app signed out with signOutReason ${signOutReason}.`);
        }
        return session;
    }

    private enqueueRandomWrite(text: string): Promise<Write> {
        const percentile = this.random(100);
        // Recent records are the ones whose earlier write can still be unsent.
        const recentKey = this.journalKeys.at(-1 - this.random(3));
        if (percentile < 30) {
            return this.enqueueMessage(text);
        }
        if (percentile < 50) {
            return this.enqueueCheckIn(text);
        }
        if (percentile < 85 || recentKey === undefined) {
            return this.enqueueJournalCreation(text);
        }
        return percentile < 95
            ? this.enqueueJournalSave(recentKey, text)
            : this.enqueueJournalDeletion(recentKey);
    }

    private async enqueueMessage(text: string): Promise<Write> {
        const clientId = this.services.cipher.createUuid();
        await this.getSession().outbox.enqueue(sendMessage, {
            memberId: this.userId,
            clientId,
            body: text,
        });
        return { recordKey: 'messages', text };
    }

    private async enqueueCheckIn(text: string): Promise<Write> {
        const { outbox, getCurrentUser } = this.getSession();
        const { utcOffsets } = getCurrentUser().organization;
        const kind = this.random(4) === 0 ? 'weekly' : 'daily';
        const scores = { mood: 1 + this.random(5), craving: this.random(11), sleepHours: 7 };
        await outbox.enqueue(saveCheckIn, {
            kind,
            localDate: getLocalDate(this.manager.serverClock.getTime(), utcOffsets),
            utcOffsets,
            answers: { ...scores, note: text, wins: null, challenges: null },
        });
        return { recordKey: kind, text };
    }

    private async enqueueJournalCreation(text: string): Promise<Write> {
        const key: JournalKey = {
            kind: this.random(3) === 0 ? 'gratitude' : 'journal',
            id: this.services.cipher.createUuid(),
            createdAt: new Date(this.manager.serverClock.getTime()).toISOString(),
        };
        const write = await this.enqueueJournalSave(key, text);
        this.journalKeys.push(key);
        return write;
    }

    private async enqueueJournalSave(key: JournalKey, text: string): Promise<Write> {
        await this.getSession().outbox.enqueue(saveJournalRecord, { ...key, text });
        return { recordKey: key.id, text };
    }

    private async enqueueJournalDeletion(key: JournalKey): Promise<Write> {
        await this.getSession().outbox.enqueue(deleteJournalRecord, { kind: key.kind, id: key.id });
        this.journalKeys.splice(this.journalKeys.indexOf(key), 1);
        return { recordKey: key.id, text: '' };
    }
}
