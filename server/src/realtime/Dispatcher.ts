import { setTimeout as sleep } from 'node:timers/promises';
import type { Dependencies } from '../dependencies.ts';
import type { Connection } from './Connection.ts';
import { ConnectionRegistry } from './ConnectionRegistry.ts';
import { deliverEvents } from './deliverEvents.ts';
import type { RealtimeEvent } from './events.ts';
import { refreshScopes } from './refreshScopes.ts';

const RETRY_DELAY_MS = 1_000;
// Bounds the duration of one scope query when every connection is reloaded at once.
const MAX_RELOAD_COUNT = 200;
// Every connection adds a session check to each of its user's deliveries.
export const MAX_CONNECTIONS_PER_USER = 20;

/**
 * Delivers events one batch at a time. That keeps the commit order in which they arrive, and the
 * number of queries constant under load: a batch is whatever arrived during the one before.
 */
export class Dispatcher {
    private readonly registry = new ConnectionRegistry();
    private readonly pendingEvents: RealtimeEvent[] = [];
    private readonly unsynchronized = new Set<Connection>();
    private readonly readyCallbacks = new Map<Connection, () => void>();
    private processing: Promise<void> | undefined;
    private isStopped = false;

    constructor(private readonly dependencies: Dependencies) {}

    /** Resolves once events are routed to connection, or it has closed. */
    addConnection(connection: Connection): Promise<void> {
        this.registry.add(connection);
        this.dropExcessConnections(connection.userId);
        connection.socket.once('close', () => {
            this.registry.delete(connection);
            this.unsynchronized.delete(connection);
            this.reportReady(connection);
        });
        return new Promise((resolve) => {
            this.readyCallbacks.set(connection, resolve);
            this.unsynchronized.add(connection);
            this.startProcessing();
        });
    }

    addEvent(event: RealtimeEvent): void {
        this.pendingEvents.push(event);
        this.startProcessing();
    }

    /** For when events may have been lost: reloads every scope and sends sync.required. */
    resynchronizeAll(): void {
        this.registry.connections.forEach((connection) => this.unsynchronized.add(connection));
        this.startProcessing();
    }

    async stop(): Promise<void> {
        this.isStopped = true;
        await this.processing;
    }

    /** Drops the oldest ones, which are the likeliest to be left over from a change of network. */
    private dropExcessConnections(userId: string): void {
        const connections = this.registry.findAudience('owner', userId);
        for (const { socket } of connections.slice(0, -MAX_CONNECTIONS_PER_USER)) {
            socket.terminate();
        }
    }

    private reportReady(connection: Connection): void {
        this.readyCallbacks.get(connection)?.();
        this.readyCallbacks.delete(connection);
    }

    private startProcessing(): void {
        const hasWork = this.pendingEvents.length > 0 || this.unsynchronized.size > 0;
        if (hasWork && !this.isStopped) {
            this.processing ??= this.processBatch().finally(() => {
                this.processing = undefined;
                this.startProcessing();
            });
        }
    }

    private async processBatch(): Promise<void> {
        const events = this.pendingEvents.splice(0);
        const connections = [...this.unsynchronized].slice(0, MAX_RELOAD_COUNT);
        connections.forEach((connection) => this.unsynchronized.delete(connection));
        try {
            await refreshScopes(this.dependencies, this.registry, events, connections);
            connections.forEach((connection) => this.reportReady(connection));
            await deliverEvents(this.dependencies, this.registry, events);
        } catch (error) {
            this.dependencies.logger.error({ err: error }, 'Event delivery failed');
            await sleep(RETRY_DELAY_MS);
            this.resynchronizeAll();
        }
    }
}
