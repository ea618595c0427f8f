import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpoCommand } from '../support/runExpoCommand';

const EXPORT_TIMEOUT_MS = 900_000;
const MAXIMUM_BYTECODE_BYTE_COUNT = 5_900_000;
const MAXIMUM_ASSET_BYTE_COUNT = 1_000_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

// React Native ships no Hermes compiler for Linux on Arm, so the export stops at JavaScript there.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

let outputDirectory: string;

function readPlatformMetadata(platform: string): { bundle: string; assets: { path: string }[] } {
    const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
    return metadata.fileMetadata[platform];
}

function getBundlePath(platform: string): string {
    return path.join(outputDirectory, readPlatformMetadata(platform).bundle);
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
        // As in Gradle's release build, this also moves the debug information out of the bytecode.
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

describe('the size of the Android export', () => {
    if (hasHermesCompiler) {
        it('is within the bytecode limit', () => {
            expect(statSync(getBundlePath('android')).size).toBeLessThanOrEqual(
                MAXIMUM_BYTECODE_BYTE_COUNT,
            );
        });
    }

    it('is within the asset limit', () => {
        const assetByteCount = readPlatformMetadata('android')
            .assets.map((asset) => statSync(path.join(outputDirectory, asset.path)).size)
            .reduce((total, byteCount) => total + byteCount, 0);

        expect(assetByteCount).toBeLessThan(MAXIMUM_ASSET_BYTE_COUNT);
    });
});
