import pg from 'pg';
import type { Dependencies } from '../dependencies.ts';
import type { Dispatcher } from './Dispatcher.ts';
import { EVENT_CHANNEL, type RealtimeEvent } from './events.ts';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 15_000;
const TIMEOUT_MS = 5_000;

/** Holds the LISTEN connection, and replaces it when it fails. */
export class EventListener {
    isListening = false;
    private client: pg.Client | undefined;
    private timer: NodeJS.Timeout | undefined;

    constructor(
        private readonly dependencies: Dependencies,
        private readonly dispatcher: Dispatcher,
    ) {}

    /** Resolves after the first attempt, whether or not it succeeded. */
    async start(): Promise<void> {
        const client = new pg.Client({
            connectionString: this.dependencies.databaseUrl,
            application_name: 'handrail_listener',
            connectionTimeoutMillis: TIMEOUT_MS,
            query_timeout: TIMEOUT_MS,
        });
        this.client = client;
        const handleError = (error: unknown): void => this.replaceClient(client, error);
        client.on('error', handleError);
        client.on('notification', ({ payload }) => {
            try {
                this.dispatcher.addEvent(JSON.parse(payload ?? '') as RealtimeEvent);
            } catch (error) {
                this.dependencies.logger.warn({ err: error }, 'Event payload is not JSON');
            }
        });
        const listen = (): Promise<unknown> => client.query(`LISTEN ${EVENT_CHANNEL}`);
        await client.connect().then(listen).catch(handleError);
        if (this.client === client) {
            this.isListening = true;
            // A connection that a firewall dropped reports nothing until it is written to.
            this.timer = setInterval(() => void listen().catch(handleError), PROBE_INTERVAL_MS);
            // PostgreSQL keeps no notifications for a listener that was away.
            this.dispatcher.resynchronizeAll();
        }
    }

    async stop(): Promise<void> {
        const { client } = this;
        this.client = undefined;
        this.isListening = false;
        clearTimeout(this.timer);
        await client?.end();
    }

    private replaceClient(client: pg.Client, error: unknown): void {
        if (this.client === client) {
            this.dependencies.logger.warn({ err: error }, 'LISTEN connection failed');
            void this.stop();
            this.timer = setTimeout(() => void this.start(), RECONNECT_DELAY_MS);
        }
    }
}
