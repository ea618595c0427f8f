import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

export interface TestServerProcess {
    apiUrl: string;
    controlUrl: string;
    databaseUrl: string;
    stop(): Promise<void>;
}

/** Starts the server's `entryPath`, which has its own database and ports and exits with its parent. */
export async function spawnTestServer(entryPath: string): Promise<TestServerProcess> {
    const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
        cwd: SERVER_DIRECTORY,
        stdio: ['pipe', 'pipe', 'inherit'],
    });
    const exit = once(child, 'exit');

    const addresses = await new Promise<string>((resolve, reject) => {
        createInterface({ input: child.stdout }).once('line', resolve);
        child.once('exit', (exitCode) =>
            reject(new Error(`The test server exited with code ${exitCode} before listening.`)),
        );
    });

    return {
        ...JSON.parse(addresses),
        async stop() {
            child.stdin.end();
            await exit;
        },
    };
}
