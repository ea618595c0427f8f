import { TestServer } from '../../support/TestServer';

export type DeliveryServerName = 'smtp' | 'relay';

interface DeliveryStatus {
    /** Mail recipients, or notification ids. */
    deliveries: string[];
    failureCount: number;
}

export type FaultStatus = Record<DeliveryServerName, DeliveryStatus> & { crashCount: number };

/**
 * The server with its job worker, its production adapters and the real clock. The inherited
 * commands for the fake clock, mailer and push gateway do not apply.
 */
export class FaultServer extends TestServer {
    protected override readonly entryPath = 'dev/faults/main.ts';

    /** Sends SIGKILL. */
    killProcess(): Promise<void> {
        return this.sendCommand('kill-server');
    }

    startProcess(): Promise<void> {
        return this.sendCommand('start-server');
    }

    /** Resolves to the number of connections that were terminated. */
    cutDatabaseConnections(): Promise<number> {
        return this.sendCommand('cut-database-connections');
    }

    setMode(serverName: DeliveryServerName, mode: 'accept' | 'refuse' | 'hang'): Promise<void> {
        return this.sendCommand('set-mode', { serverName, mode });
    }

    getStatus(): Promise<FaultStatus> {
        return this.sendCommand('get-status');
    }
}
