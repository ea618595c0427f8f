import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { LOOPBACK_HOST } from './listenOnLoopback.ts';

const ENTRY_PATH = fileURLToPath(new URL('serverProcess.ts', import.meta.url));

/** Runs serverProcess.ts as a process manager would, behind a proxy whose port never changes. */
export class ServerSupervisor {
    /** The exits that kill did not cause. */
    crashCount = 0;
    readonly proxy = createServer((socket) => this.forwardConnection(socket));
    private child: ChildProcess | undefined;
    private port: number | undefined;

    constructor(private readonly environment: Record<string, string>) {}

    async start(): Promise<void> {
        const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
            env: { ...process.env, ...this.environment },
            stdio: ['pipe', 'pipe', 'inherit'],
        });
        this.child = child;
        this.port = await new Promise<number>((resolve, reject) => {
            createInterface({ input: child.stdout }).once('line', (line) => resolve(Number(line)));
            child.once('exit', () => reject(new Error('The server exited before listening.')));
        });
        child.once('exit', () => {
            this.port = undefined;
            if (!child.killed) {
                this.crashCount += 1;
                // The test fails on crashCount, whether or not this restart succeeds.
                this.start().catch(console.error);
            }
        });
    }

    async kill(): Promise<void> {
        if (this.child?.kill('SIGKILL')) {
            await once(this.child, 'exit');
        }
    }

    private forwardConnection(socket: Socket): void {
        if (this.port === undefined) {
            socket.destroy();
        } else {
            const upstream = connect({ port: this.port, host: LOOPBACK_HOST, noDelay: true });
            pipeline(socket.setNoDelay(), upstream, socket, () => socket.destroy());
        }
    }
}
