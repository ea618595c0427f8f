import { execFileSync } from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs Expo's CLI as a release build does, and returns its standard output. */
export function runExpoCommand(commandArguments: string[]): string {
    return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
        cwd: PROJECT_DIRECTORY,
        env: { ...process.env, NODE_ENV: 'production' },
        encoding: 'utf8',
        maxBuffer: 64 * 1024 * 1024,
    });
}
