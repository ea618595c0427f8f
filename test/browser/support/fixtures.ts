import { test as baseTest, expect } from '@playwright/test';
import { TestServer } from '../../support/TestServer';
import { PreviewApp } from './PreviewApp';

const SERVER_START_TIMEOUT_MS = 120_000;

export interface BrowserOptions {
    scenarioOutput: 'screenshot' | 'largeTextScreenshot' | 'accessibility';
    /** The phone's text size setting, where 2 is 200%. */
    fontScale: number | undefined;
}

interface TestFixtures {
    /** Holds fresh demo data at the start of each test. */
    server: TestServer;
    app: PreviewApp;
    /** Another phone, for a test with two users. */
    secondApp: PreviewApp;
}

export const test = baseTest.extend<BrowserOptions & TestFixtures, { workerServer: TestServer }>({
    scenarioOutput: ['accessibility', { option: true }],
    fontScale: [undefined, { option: true }],
    workerServer: [
        // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
        async ({}, use) => {
            const server = new TestServer();
            await server.start();
            await use(server);
            await server.stop();
        },
        { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
    ],
    server: async ({ workerServer }, use) => {
        await workerServer.reset({ hasDemoData: true });
        await use(workerServer);
    },
    app: async ({ page, server, fontScale }, use) => {
        const app = new PreviewApp(page, server, fontScale);
        await use(app);
        expect(app.pageErrors).toEqual([]);
    },
    secondApp: async ({ browser, server }, use) => {
        const context = await browser.newContext();
        const app = new PreviewApp(await context.newPage(), server);
        await use(app);
        await context.close();
        expect(app.pageErrors).toEqual([]);
    },
});
