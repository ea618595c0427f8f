import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../support/TestServer';
import { defineScenarios } from '../support/defineScenarios';
import type { PreviewApp } from '../support/PreviewApp';

const INVITE_LINK = `handrail://invite#${'demo-invite-'.padEnd(43, '0')}`;

async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
        await page.getByRole('button', { name, exact: true }).last().click();
    }
}

async function fillCredentials(page: Page, password: string): Promise<void> {
    await page.getByLabel('Email', { exact: true }).fill('jordan@example.com');
    await page.getByLabel('Password', { exact: true }).fill(password);
}

async function requestReset(page: Page): Promise<void> {
    await fillCredentials(page, '');
    await pressButtons(page, 'Forgot password?', 'Send link');
    await expect(page.getByText('Check your email')).toBeVisible();
}

async function openLockSheet(page: Page): Promise<void> {
    await pressButtons(page, 'Account');
    await page.getByRole('switch', { name: /^Unlock with/ }).click();
}

async function lockApp({ page, app }: { page: Page; app: PreviewApp }): Promise<void> {
    await openLockSheet(page);
    await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
    await pressButtons(page, 'Turn on');
    await expect(page.getByRole('switch', { name: /^Unlock with/ })).toBeChecked();
    await page.evaluate(() => {
        window.device.biometrics.nextResult = 'cancelled';
        window.device.appState.setState('background');
    });
    await app.advanceTime(6 * 60_000);
    await page.evaluate(() => window.device.appState.setState('active'));
    await expect(page.getByRole('button', { name: 'Use password' })).toBeVisible();
}

defineScenarios('sign-in', [
    { name: 'filled', steps: ({ page }) => fillCredentials(page, TEST_PASSWORD) },
    {
        name: 'wrong-password',
        async steps({ page }) {
            await fillCredentials(page, 'wrong');
            await pressButtons(page, 'Sign in');
            await expect(page.getByRole('alert')).toBeVisible();
        },
    },
    {
        name: 'choose-program',
        arrange: ({ server }) =>
            server.query(
                "UPDATE users SET email = 'jordan@example.com' WHERE email = 'pat@example.com'",
            ),
        async steps({ page }) {
            await fillCredentials(page, TEST_PASSWORD);
            await pressButtons(page, 'Sign in');
            await expect(page.getByRole('dialog')).toBeVisible();
        },
    },
    {
        name: 'deactivated',
        login: 'jordan',
        async steps({ page, server }) {
            await server.query(
                "UPDATE users SET status = 'deactivated' WHERE email = 'jordan@example.com'",
            );
            await expect(page.getByText('You’ve been signed out')).toBeVisible();
        },
    },
    { name: 'offline', state: 'offline' },
    { name: 'paste-link', steps: ({ page }) => pressButtons(page, 'Use my invite link') },
    { name: 'invite', link: INVITE_LINK, height: 1100 },
    {
        name: 'invite-invalid-form',
        link: INVITE_LINK,
        steps: ({ page }) => pressButtons(page, 'Join'),
    },
    { name: 'invite-loading', link: INVITE_LINK, state: 'loading' },
    { name: 'invite-error', link: INVITE_LINK, state: 'error' },
    {
        name: 'invite-expired',
        link: INVITE_LINK,
        arrange: ({ server }) => server.query("UPDATE invites SET expires_at = '2020-01-01'"),
    },
    { name: 'forgot-password', steps: ({ page }) => pressButtons(page, 'Forgot password?') },
    { name: 'reset-sent', steps: ({ page }) => requestReset(page) },
    {
        name: 'reset-password',
        async steps({ page, server }) {
            await requestReset(page);
            const fragment = /#\S+/.exec((await server.listMails()).at(-1)!.text);
            await page.evaluate(
                (url) => window.device.links.receiveUrl(url),
                `handrail://reset-password${fragment}`,
            );
            await expect(page.getByText('Choose a new password')).toBeVisible();
        },
    },
]);

defineScenarios('account', [
    {
        name: 'member',
        login: 'jordan',
        height: 1400,
        steps: ({ page }) => pressButtons(page, 'Account'),
    },
    { name: 'long-name', login: 'max', steps: ({ page }) => pressButtons(page, 'Account') },
    { name: 'name', login: 'jordan', steps: ({ page }) => pressButtons(page, 'Account', /^Name/) },
    {
        name: 'email',
        login: 'jordan',
        steps: ({ page }) => pressButtons(page, 'Account', /^Email/),
    },
    {
        name: 'password',
        login: 'jordan',
        steps: ({ page }) => pressButtons(page, 'Account', 'Change password'),
    },
    {
        name: 'password-invalid',
        login: 'jordan',
        steps: ({ page }) => pressButtons(page, 'Account', 'Change password', 'Save password'),
    },
    {
        name: 'other-devices',
        login: 'jordan',
        steps: ({ page }) => pressButtons(page, 'Account', /^Sign out other devices/),
    },
    {
        name: 'sign-out',
        login: 'maya',
        steps: ({ page }) => pressButtons(page, 'Account', 'Sign out'),
    },
]);

defineScenarios('lock', [
    { name: 'turn-on', login: 'jordan', steps: ({ page }) => openLockSheet(page) },
    { name: 'locked', login: 'jordan', steps: lockApp },
    {
        name: 'wrong-password',
        login: 'jordan',
        async steps(context) {
            await lockApp(context);
            await pressButtons(context.page, 'Use password');
            await context.page.getByLabel('Password', { exact: true }).fill('wrong');
            await pressButtons(context.page, 'Unlock');
            await expect(context.page.getByText(/That password isn’t right/)).toBeVisible();
        },
    },
    {
        name: 'help',
        login: 'jordan',
        async steps(context) {
            await lockApp(context);
            await pressButtons(context.page, 'Get help now');
        },
    },
    {
        name: 'cover',
        login: 'jordan',
        steps: ({ page }) => page.evaluate(() => window.device.appState.setState('inactive')),
    },
]);
