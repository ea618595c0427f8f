import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpoCommand } from '../support/runExpoCommand';

const EXPORT_TIMEOUT_MS = 900_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

// React Native ships no Hermes compiler for Linux on Arm, so the export stops at JavaScript there.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

let outputDirectory: string;

function getBundlePath(platform: string): string {
    const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
    return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

function listSourcePaths(platform: string): string[] {
    return JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8')).sources;
}

beforeAll(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'handrail-export-'));
    runExpoCommand([
        'export',
        '--platform=ios',
        '--platform=android',
        '--source-maps',
        `--output-dir=${outputDirectory}`,
        ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
    if (hasHermesCompiler) {
        it('is Hermes bytecode', () => {
            const header = readFileSync(getBundlePath(platform)).subarray(0, 8);

            expect(header.toString('hex')).toBe(HERMES_MAGIC_NUMBER);
        });
    }

    it('contains the native services', () => {
        expect(listSourcePaths(platform)).toContainEqual(
            expect.stringMatching(/^\/src\/services\/native\//),
        );
    });

    it('contains no module from dev/, test/ or server/', () => {
        const forbiddenPaths = listSourcePaths(platform).filter((sourcePath) =>
            /^\/(dev|test|server)\//.test(sourcePath),
        );

        expect(forbiddenPaths).toEqual([]);
    });

    it('contains no browser renderer', () => {
        const browserPaths = listSourcePaths(platform).filter((sourcePath) =>
            /node_modules\/(react-native-web|react-dom)\//.test(sourcePath),
        );

        expect(browserPaths).toEqual([]);
    });
});
