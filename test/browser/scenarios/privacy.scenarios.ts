import type { Page } from '@playwright/test';
import { TEST_PASSWORD, type TestServer } from '../../support/TestServer';
import { defineScenarios } from '../support/defineScenarios';

interface StepContext {
    page: Page;
}

async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
        await page.getByRole('button', { name, exact: true }).click();
    }
}

async function requestDeletions(server: TestServer, ...logins: string[]): Promise<void> {
    for (const login of logins) {
        await server.request(await server.signInDemoUser(login), 'POST', '/me/deletion-request', {
            password: TEST_PASSWORD,
        });
    }
}

const openAccess = ({ page }: StepContext) => pressButtons(page, 'Account', 'Who can see my data');
const openDeletion = ({ page }: StepContext) =>
    pressButtons(page, 'Account', /^(Request data deletion|Deletion requested)/);

async function openRequests({ page }: StepContext): Promise<void> {
    await page.getByRole('tab', { name: 'People' }).click();
    await page.getByRole('tab', { name: 'Program' }).click();
    await pressButtons(page, /^Deletion requests/);
}

defineScenarios('privacy', [
    { name: 'access', login: 'jordan', steps: openAccess, height: 1100 },
    { name: 'access-empty', login: 'noah', steps: openAccess },
    { name: 'access-loading', login: 'jordan', state: 'loading', steps: openAccess },
    {
        name: 'access-error',
        login: 'jordan',
        state: 'error',
        pathPattern: /data-viewers/,
        steps: openAccess,
    },
    {
        name: 'export',
        login: 'jordan',
        steps: ({ page }) => pressButtons(page, 'Account', 'Export my data'),
    },
    { name: 'deletion', login: 'jordan', steps: openDeletion },
    {
        name: 'deletion-last-admin',
        login: 'renee',
        async steps({ page }) {
            await openDeletion({ page });
            await page.getByLabel('Your password', { exact: true }).fill(TEST_PASSWORD);
            await pressButtons(page, 'Request deletion');
        },
    },
    {
        name: 'deletion-pending',
        login: 'jordan',
        arrange: ({ server }) => requestDeletions(server, 'jordan'),
        steps: openDeletion,
    },
    {
        name: 'requests',
        login: 'renee',
        arrange: ({ server }) => requestDeletions(server, 'sam', 'max'),
        steps: openRequests,
    },
    {
        name: 'requests-confirm',
        login: 'renee',
        arrange: ({ server }) => requestDeletions(server, 'sam'),
        async steps({ page }) {
            await openRequests({ page });
            await pressButtons(page, /^Delete now/);
        },
    },
    {
        name: 'person',
        login: 'renee',
        async steps({ page }) {
            await page.getByRole('tab', { name: 'People' }).click();
            await page.getByRole('checkbox', { name: 'Deactivated' }).click();
            await pressButtons(page, /^Riley Dawson/);
        },
    },
    { name: 'requests-empty', login: 'pat', steps: openRequests },
]);
