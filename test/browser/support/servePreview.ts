import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpoCommand } from '../../support/runExpoCommand';

const CONTENT_TYPES: Record<string, string> = {
    '.html': 'text/html; charset=utf-8',
    '.js': 'text/javascript; charset=utf-8',
    '.css': 'text/css',
};

function createFileServer(directory: string): Server {
    return createServer(async (request, response) => {
        const { pathname } = new URL(request.url ?? '/', 'http://localhost');
        const filePath = path.join(directory, path.extname(pathname) ? pathname : 'index.html');
        try {
            const content = await readFile(filePath);
            const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
            response.writeHead(200, { 'Content-Type': contentType }).end(content);
        } catch {
            response.writeHead(404).end();
        }
    });
}

/** Exports and serves the preview, unless PREVIEW_URL names a running one. Returns the teardown. */
export default async function servePreview(): Promise<(() => Promise<void>) | undefined> {
    if (process.env.PREVIEW_URL) {
        return undefined;
    }
    const outputDirectory = await mkdtemp(path.join(tmpdir(), 'handrail-preview-'));
    runExpoCommand(['export', '--platform=web', `--output-dir=${outputDirectory}`, 'dev/preview']);

    const server = createFileServer(outputDirectory).listen(0, '127.0.0.1');
    await once(server, 'listening');
    process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

    return async () => {
        server.close();
        await rm(outputDirectory, { recursive: true, force: true });
    };
}
