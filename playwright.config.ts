import { defineConfig } from '@playwright/test';
import { findChromium } from './test/browser/support/findChromium';
import type { BrowserOptions } from './test/browser/support/fixtures';

const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const SCENARIO_FILES = 'scenarios/*.scenarios.ts';

// Playwright empties its output directory, so concurrent runs need one each. Workers inherit it.
process.env.BROWSER_OUTPUT_DIRECTORY ??= `test-results/${process.pid}`;

export default defineConfig<BrowserOptions>({
    testDir: 'test/browser',
    outputDir: process.env.BROWSER_OUTPUT_DIRECTORY,
    globalSetup: './test/browser/support/servePreview.ts',
    forbidOnly: Boolean(process.env.CI),
    // A retried test is still listed as flaky.
    retries: process.env.CI ? 1 : 0,
    fullyParallel: true,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        viewport: LARGE_VIEWPORT,
        locale: 'en-US',
        timezoneId: 'America/New_York',
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
        contextOptions: { reducedMotion: 'reduce' },
        launchOptions: {
            executablePath: findChromium(),
            args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
        },
    },
    projects: [
        { name: 'flows', testMatch: '*.spec.ts' },
        { name: 'accessibility', testMatch: SCENARIO_FILES },
        ...[LARGE_VIEWPORT, SMALL_VIEWPORT].map((viewport) => ({
            name: `screenshots-${viewport.width}`,
            testMatch: SCENARIO_FILES,
            use: { viewport, deviceScaleFactor: 2, scenarioOutput: 'screenshot' as const },
        })),
        {
            name: 'screenshots-large-text',
            testMatch: SCENARIO_FILES,
            use: { viewport: SMALL_VIEWPORT, fontScale: 2, scenarioOutput: 'largeTextScreenshot' },
        },
    ],
});
