import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { TestServer } from '../../support/TestServer';
import { test, type BrowserOptions } from './fixtures';
import { listUndersizedTargets } from './listUndersizedTargets';
import type { PreviewApp } from './PreviewApp';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
const MAX_VIEWPORT_HEIGHT = 2400;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Every path except `/me`, without which the app shows no signed-in screen. */
const SCREEN_DATA_PATTERN = /^(?!\/me$)/;

interface ScenarioContext {
    page: Page;
    app: PreviewApp;
    server: TestServer;
}

interface Scenario {
    name: string;
    /** A demo login, such as `jordan`. For empty states, use `noah` or `pat`. Omit to sign out. */
    login?: string;
    link?: string;
    /** `loading` and `error` apply from launch. `offline` applies after launch, before `steps`. */
    state?: 'offline' | 'loading' | 'error';
    /** The API paths that `loading` or `error` applies to. */
    pathPattern?: RegExp;
    /** Overrides the viewport's height, to capture a long screen whole. */
    height?: number;
    /** Runs before launch. */
    arrange?(context: ScenarioContext): Promise<unknown>;
    steps?(context: ScenarioContext): Promise<unknown>;
}

async function playScenario(scenario: Scenario, context: ScenarioContext): Promise<void> {
    const { page, app, server } = context;
    const { login, link, state, height, pathPattern = SCREEN_DATA_PATTERN } = scenario;
    if (height) {
        await page.setViewportSize({ width: page.viewportSize()!.width, height });
    }
    await scenario.arrange?.(context);
    if (state === 'loading') {
        await app.holdRequests(pathPattern);
    } else if (state === 'error') {
        await app.failRequests(pathPattern);
    }
    await app.launch({ user: login ? await server.signInDemoUser(login) : undefined, link });
    if (state === 'offline') {
        await app.setOnline(false);
    }
    await scenario.steps?.(context);
    if (state === 'error') {
        await expect(page.getByRole('button', { name: /Retry/ }).first()).toBeVisible();
    }
    await app.waitUntilIdle();
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
    const { violations } = await new AxeBuilder({ page })
        .withTags(WCAG_TAGS)
        // A phone scrolls by touch and by screen-reader gestures, not by keyboard focus.
        .disableRules('scrollable-region-focusable')
        .setLegacyMode()
        .analyze();
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
    await page.emulateMedia({ colorScheme });
    // The media query's listeners run in the next frame, and React commits before the one after.
    await page.evaluate(
        () =>
            new Promise((resolve) =>
                requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(resolve, 50))),
            ),
    );
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
    await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, `${fileName}.png`),
        animations: 'disabled',
    });
}

/** Lengthens the viewport by the height that scrolling hides, up to MAX_VIEWPORT_HEIGHT. */
async function expandViewport(page: Page): Promise<void> {
    const hiddenHeight = await page.evaluate(() =>
        Math.max(
            ...[...document.querySelectorAll('div')]
                .filter((element) => getComputedStyle(element).overflowY === 'auto')
                .map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight),
            0,
        ),
    );
    const { width, height } = page.viewportSize()!;
    await page.setViewportSize({
        width,
        height: Math.min(height + hiddenHeight, MAX_VIEWPORT_HEIGHT),
    });
}

type OutputHandler = (context: ScenarioContext, scenarioPath: string) => Promise<void>;

const OUTPUT_HANDLERS: Record<BrowserOptions['scenarioOutput'], OutputHandler> = {
    async screenshot({ page }, scenarioPath) {
        for (const colorScheme of COLOR_SCHEMES) {
            await setColorScheme(page, colorScheme);
            const { width } = page.viewportSize()!;
            await saveScreenshot(page, `${scenarioPath}.${colorScheme}.${width}`);
        }
    },
    async largeTextScreenshot({ page, app }, scenarioPath) {
        await saveScreenshot(page, `${scenarioPath}.large-text`);
        await expandViewport(page);
        await app.waitUntilIdle();
        await saveScreenshot(page, `${scenarioPath}.large-text.full`);
    },
    async accessibility({ page }) {
        for (const colorScheme of COLOR_SCHEMES) {
            await setColorScheme(page, colorScheme);
            expect(await listAccessibilityViolations(page), colorScheme).toEqual([]);
        }
        expect(await listUndersizedTargets(page)).toEqual([]);
    },
};

/**
 * A scenario yields screenshots under `npm run screenshots`, and an accessibility scan under
 * `npm test`.
 */
export function defineScenarios(featureName: string, scenarios: Scenario[]): void {
    for (const scenario of scenarios) {
        const scenarioPath = `${featureName}/${scenario.name}`;
        test(scenarioPath, async ({ page, app, server, scenarioOutput }) => {
            const context = { page, app, server };
            await playScenario(scenario, context);
            await OUTPUT_HANDLERS[scenarioOutput](context, scenarioPath);
        });
    }
}
