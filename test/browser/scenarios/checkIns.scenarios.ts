import type { Page } from '@playwright/test';
import { defineScenarios } from '../support/defineScenarios';

interface PageContext {
    page: Page;
}

const openForm = ({ page }: PageContext) => page.getByRole('button', { name: 'Check in' }).click();
const openHistory = ({ page }: PageContext) => page.getByRole('tab', { name: 'History' }).click();
const openCreateSheet = ({ page }: PageContext) =>
    page.getByRole('button', { name: 'Add', exact: true }).click();
const openSobriety = ({ page }: PageContext) =>
    page.getByRole('button', { name: /days? sober/ }).click();

async function openWeeklyForm({ page }: PageContext) {
    await openCreateSheet({ page });
    await page.getByRole('button', { name: /^Weekly check-in/ }).click();
}

async function saveMood(page: Page, moodLabel: string) {
    await page.getByRole('radio', { name: moodLabel, exact: true }).click();
    await page.getByRole('button', { name: 'Save check-in' }).click();
    await page.getByText('Check-in saved').waitFor();
    await page.getByText('Check-in saved').waitFor({ state: 'hidden' });
}

async function saveHardDay({ page }: PageContext) {
    await openForm({ page });
    await saveMood(page, 'Very low');
}

function selectRange(label: string) {
    return async ({ page }: PageContext) => {
        await openHistory({ page });
        await page.getByRole('tab', { name: label }).click();
    };
}

function openCheckIn(name: RegExp) {
    return async ({ page }: PageContext) => {
        await openHistory({ page });
        await page.getByRole('button', { name }).first().click();
    };
}

async function openRestartForm({ page }: PageContext) {
    await openSobriety({ page });
    await page.getByRole('button', { name: /^Start again/ }).click();
}

defineScenarios('home', [
    { name: 'default', login: 'jordan' },
    { name: 'first-day', login: 'noah' },
    { name: 'milestone', login: 'chris' },
    { name: 'long-text', login: 'max', height: 1200 },
    { name: 'support', login: 'jordan', steps: saveHardDay },
    { name: 'support-offline', login: 'jordan', state: 'offline', steps: saveHardDay },
    {
        name: 'weekly-due',
        login: 'jordan',
        arrange: ({ server }) => server.query('UPDATE organizations SET weekly_due_weekday = 1'),
    },
    {
        name: 'refused',
        login: 'jordan',
        async steps({ page, server }) {
            await openWeeklyForm({ page });
            await server.query('UPDATE organizations SET weekly_checkin_enabled = false');
            await saveMood(page, 'Good');
            await page.getByText('Weekly check-in not sent').waitFor();
        },
    },
    { name: 'loading', login: 'jordan', state: 'loading' },
    { name: 'error', login: 'jordan', state: 'error', pathPattern: /check-ins|sobriety/ },
    { name: 'create-sheet', login: 'jordan', steps: openCreateSheet },
]);

defineScenarios('check-in', [
    {
        name: 'daily',
        login: 'jordan',
        async steps({ page }) {
            await openForm({ page });
            await page.getByRole('radio', { name: 'Good' }).click();
            await page.getByRole('slider').click({ position: { x: 70, y: 22 } });
            await page
                .getByRole('textbox')
                .fill('Long shift, but I made the evening meeting and walked home after it.');
        },
    },
    {
        name: 'no-mood',
        login: 'jordan',
        async steps({ page }) {
            await openForm({ page });
            await page.getByRole('button', { name: 'Save check-in' }).click();
            await page.getByText('Choose a mood.').waitFor();
        },
    },
    {
        name: 'past-midnight',
        login: 'jordan',
        async steps({ page, app }) {
            await openForm({ page });
            await page.getByRole('radio', { name: 'Okay' }).click();
            await app.advanceTime(6 * 3_600_000);
            await page.getByText(/^We kept your answers/).waitFor();
        },
    },
    { name: 'weekly', login: 'jordan', steps: openWeeklyForm, height: 1150 },
    { name: 'detail', login: 'jordan', steps: openCheckIn(/1 comment/) },
    { name: 'detail-long-text', login: 'max', steps: openCheckIn(/weekly check-in/) },
]);

defineScenarios('history', [
    { name: 'week', login: 'jordan', steps: openHistory },
    {
        name: 'month-touched',
        login: 'jordan',
        async steps({ page }) {
            await selectRange('30 days')({ page });
            await page
                .getByRole('img', { name: /^Mood and cravings/ })
                .click({ position: { x: 200, y: 80 } });
        },
    },
    { name: 'quarter', login: 'jordan', steps: selectRange('90 days') },
    {
        name: 'calendar',
        login: 'jordan',
        async steps({ page }) {
            await openHistory({ page });
            await page.getByRole('button', { name: 'Calendar' }).click();
            await page.getByRole('button', { name: 'Previous month' }).click();
        },
    },
    {
        name: 'offline',
        login: 'jordan',
        state: 'offline',
        async steps({ page }) {
            await openForm({ page });
            await saveMood(page, 'Good');
            await openHistory({ page });
        },
    },
    { name: 'empty', login: 'noah', steps: openHistory },
    { name: 'loading', login: 'jordan', state: 'loading', steps: openHistory },
    {
        name: 'error',
        login: 'jordan',
        state: 'error',
        pathPattern: /check-ins/,
        steps: openHistory,
    },
]);

defineScenarios('sobriety', [
    { name: 'overview', login: 'jordan', steps: openSobriety, height: 1050 },
    {
        name: 'set',
        login: 'noah',
        steps: ({ page }) => page.getByRole('button', { name: 'Set start date' }).click(),
    },
    {
        name: 'correct',
        login: 'jordan',
        async steps({ page }) {
            await openSobriety({ page });
            await page.getByRole('button', { name: /^Correct my date/ }).click();
        },
    },
    { name: 'restart', login: 'jordan', steps: openRestartForm },
    {
        name: 'restarted',
        login: 'jordan',
        async steps({ page }) {
            await openRestartForm({ page });
            await page.getByRole('button', { name: 'Save new date' }).click();
            await page.getByText('Your 47 days still count.').waitFor();
        },
    },
]);

defineScenarios('help', [
    {
        name: 'member',
        login: 'jordan',
        height: 1200,
        steps: ({ page }) => page.getByRole('button', { name: 'Get help', exact: true }).click(),
    },
    {
        name: 'signed-out',
        steps: ({ page }) => page.getByRole('button', { name: 'Get help now' }).click(),
    },
]);
