import { expect, type Page } from '@playwright/test';
import { defineScenarios } from '../support/defineScenarios';

const openMessages = ({ page }: { page: Page }) =>
    page.getByRole('tab', { name: 'Messages' }).click();
const openInbox = ({ page }: { page: Page }) => page.getByRole('tab', { name: 'Inbox' }).click();

async function openConversation(page: Page, name: RegExp) {
    await openInbox({ page });
    await page.getByRole('button', { name }).click();
    await expect(page.getByTestId('message-list')).toBeVisible();
}

async function sendMessage(page: Page, body: string) {
    await page.getByRole('textbox', { name: /^Message/ }).fill(body);
    await page.getByRole('button', { name: 'Send' }).click();
}

defineScenarios('messages', [
    { name: 'thread', login: 'jordan', steps: openMessages },
    { name: 'empty', login: 'noah', steps: openMessages },
    { name: 'loading', login: 'jordan', state: 'loading', steps: openMessages },
    {
        name: 'error',
        login: 'jordan',
        state: 'error',
        pathPattern: /messages$/,
        steps: openMessages,
    },
    {
        name: 'offline',
        login: 'jordan',
        state: 'offline',
        async steps({ page }) {
            await openMessages({ page });
            await sendMessage(page, 'On my way down.');
            await expect(page.getByText('Sending…')).toBeInViewport();
        },
    },
    {
        name: 'long-text',
        login: 'max',
        async steps({ page }) {
            await openMessages({ page });
            await page.getByRole('textbox').fill('One more thing. '.repeat(260));
            await expect(
                page.getByText('Thank you for writing all of this down.'),
            ).toBeInViewport();
        },
    },
    { name: 'inbox', login: 'maya', steps: openInbox },
    { name: 'inbox-empty', login: 'pat', steps: openInbox },
    { name: 'inbox-loading', login: 'maya', state: 'loading', steps: openInbox },
    {
        name: 'inbox-error',
        login: 'maya',
        state: 'error',
        pathPattern: /conversations/,
        steps: openInbox,
    },
    {
        name: 'conversation',
        login: 'maya',
        async steps({ page }) {
            await openConversation(page, /^Marcus/);
            await sendMessage(page, 'I am. I’ll call you in ten minutes.');
            await expect(page.getByText('Sent', { exact: true })).toBeVisible();
        },
    },
    {
        name: 'not-sent',
        login: 'maya',
        async steps({ page, app, server }) {
            await openConversation(page, /^Jordan/);
            await app.waitUntilIdle();
            await app.setOnline(false);
            await sendMessage(page, 'See you at 3.');
            await server.query(
                "UPDATE users SET status = 'deactivated' WHERE email LIKE 'jordan@%'",
            );
            await app.setOnline(true);
            await expect(page.getByText('Not sent.')).toBeInViewport();
        },
    },
    {
        name: 'reassigned',
        login: 'maya',
        async steps({ page, server }) {
            await openConversation(page, /^Jordan/);
            await server.query("UPDATE users SET coach_id = NULL WHERE email LIKE 'jordan@%'");
            await expect(page.getByText('This conversation isn’t available')).toBeVisible();
        },
    },
]);
