import type { Page } from '@playwright/test';
import type { FakeLocation } from '../../../dev/fakes/fakeLocation';
import { defineScenarios } from '../support/defineScenarios';

interface PageContext {
    page: Page;
}

const openScreen = ({ page }: PageContext) =>
    page.getByRole('button', { name: 'Share a place' }).click();

async function submitForm(page: Page, location: Partial<FakeLocation>): Promise<void> {
    await page.evaluate((values) => void Object.assign(window.device.location, values), location);
    await openScreen({ page });
    await page.getByRole('checkbox', { name: 'Meeting' }).click();
    await page.getByRole('button', { name: 'Check in here' }).click();
}

async function openMember(page: Page, name: string): Promise<void> {
    await page.getByLabel('Search members').fill(name);
    await page.getByRole('button', { name }).click();
}

async function openPlaceTab({ page }: PageContext): Promise<void> {
    await openMember(page, 'Chris Molina');
    await page.getByRole('tab', { name: 'Place' }).click();
}

const MAKE_STALE_SQL =
    "UPDATE place_sessions SET last_fix_at = last_fix_at - interval '40 minutes'";

defineScenarios('place', [
    { name: 'form', login: 'noah', steps: openScreen },
    { name: 'offline', login: 'noah', state: 'offline', steps: openScreen },
    {
        name: 'denied',
        login: 'noah',
        steps: ({ page }) => submitForm(page, { promptResult: 'denied' }),
    },
    {
        name: 'services-off',
        login: 'noah',
        steps: ({ page }) => submitForm(page, { areServicesEnabled: false }),
    },
    {
        name: 'timeout',
        login: 'noah',
        async steps({ page, app }) {
            await submitForm(page, { position: null });
            await page.waitForFunction(() => window.device.location.readCount > 0);
            await app.advanceTime(21_000);
            await page.getByText('We couldn’t find your location').waitFor();
        },
    },
    { name: 'banner', login: 'chris' },
    { name: 'active', login: 'chris', steps: openScreen },
    {
        name: 'check-out-pending',
        login: 'chris',
        state: 'offline',
        steps: ({ page }) => page.getByRole('button', { name: 'Check out' }).click(),
    },
    {
        name: 'stale',
        login: 'chris',
        arrange: ({ server }) => server.query(MAKE_STALE_SQL),
        steps: openScreen,
    },
    { name: 'staff-active', login: 'renee', steps: openPlaceTab },
    {
        name: 'staff-long-text',
        login: 'renee',
        height: 1_200,
        arrange: ({ server }) =>
            server.query(
                "UPDATE place_sessions SET label = repeat('Riverside ', 12), note = repeat('Back by eight. ', 20), accuracy_m = 2400 WHERE ended_at IS NULL",
            ),
        steps: openPlaceTab,
    },
    {
        name: 'staff-stale',
        login: 'renee',
        arrange: ({ server }) => server.query(MAKE_STALE_SQL),
        steps: openPlaceTab,
    },
    {
        name: 'staff-error',
        login: 'renee',
        state: 'error',
        pathPattern: /place$/,
        steps: openPlaceTab,
    },
]);
