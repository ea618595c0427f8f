import type { Page } from '@playwright/test';
import { defineScenarios } from '../support/defineScenarios';

interface PageContext {
    page: Page;
}

const openAlerts = ({ page }: PageContext) => page.getByRole('tab', { name: /^Alerts/ }).click();

async function openMember({ page }: PageContext, name: string) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('button', { name: new RegExp(`^${name}.*check-in`) }).click();
}

function openMemberTab(memberName: string, tabName: string) {
    return async (context: PageContext) => {
        await openMember(context, memberName);
        await context.page.getByRole('tab', { name: tabName }).click();
    };
}

async function openResolveForm(context: PageContext) {
    await openAlerts(context);
    await context.page.getByRole('button', { name: /^Resolve: Marcus/ }).click();
    await context.page.getByLabel('Note (optional)').fill('Called him. Meeting tonight at 7.');
}

async function openCommentForm(context: PageContext) {
    await openMember(context, 'Marcus');
    await context.page.getByRole('button', { name: 'Add a comment' }).click();
    await context.page.getByRole('textbox', { name: 'Comment' }).fill('Thank you for telling me.');
}

defineScenarios('roster', [
    { name: 'list', login: 'maya' },
    { name: 'house-manager', login: 'grace' },
    { name: 'administrator', login: 'renee', height: 2300 },
    {
        name: 'needs-support',
        login: 'renee',
        steps: ({ page }) => page.getByRole('checkbox', { name: 'Needs support' }).click(),
    },
    {
        name: 'no-match',
        login: 'maya',
        async steps({ page }) {
            await page.getByRole('searchbox').fill('Quentin');
            await page.getByText('No members match.').waitFor();
        },
    },
    {
        name: 'empty',
        login: 'maya',
        arrange: ({ server }) => server.query('UPDATE users SET coach_id = NULL'),
    },
    { name: 'loading', login: 'maya', state: 'loading', pathPattern: /^\/members$/ },
    { name: 'error', login: 'maya', state: 'error', pathPattern: /^\/members$/ },
    { name: 'offline', login: 'maya', state: 'offline' },
    {
        name: 'goal-not-sent',
        login: 'maya',
        async steps(context) {
            const { page, app, server } = context;
            await openMemberTab('Noah', 'Goals')(context);
            await page.getByRole('button', { name: 'Add a goal' }).click();
            await page.getByRole('textbox', { name: 'Goal', exact: true }).fill('Find a sponsor');
            await app.setOnline(false);
            await page.getByRole('button', { name: 'Save goal' }).click();
            await page.getByText('Waiting to sync').waitFor();
            await server.query("UPDATE users SET coach_id = NULL WHERE email = 'noah@example.com'");
            await app.setOnline(true);
            await page.getByRole('button', { name: 'Go back' }).click();
            await page.getByText('Goal change not sent').waitFor();
        },
    },
]);

defineScenarios('alerts', [
    { name: 'open', login: 'renee', height: 1100, steps: openAlerts },
    {
        name: 'resolved',
        login: 'maya',
        async steps(context) {
            await openAlerts(context);
            await context.page.getByRole('tab', { name: 'Resolved' }).click();
        },
    },
    {
        name: 'acknowledged',
        login: 'dev',
        async steps(context) {
            await openAlerts(context);
            await context.page
                .getByRole('button', { name: /^Acknowledge/ })
                .first()
                .click();
        },
    },
    {
        name: 'acknowledge-offline',
        login: 'maya',
        state: 'offline',
        async steps(context) {
            await openAlerts(context);
            await context.page
                .getByRole('button', { name: /^Acknowledge/ })
                .first()
                .click();
        },
    },
    { name: 'resolve-form', login: 'maya', steps: openResolveForm },
    {
        name: 'resolve-conflict',
        login: 'maya',
        async steps(context) {
            await openResolveForm(context);
            await context.server.query(
                `UPDATE alerts SET status = 'resolved', resolved_at = last_occurred_at, note = 'We talked at the house.',
                    resolved_by_id = (SELECT id FROM users WHERE email = 'dev@example.com')
                WHERE status = 'open' AND type = 'high_craving'`,
            );
            await context.page.getByRole('button', { name: 'Resolve alert' }).click();
        },
    },
    { name: 'empty', login: 'pat', steps: openAlerts },
    { name: 'loading', login: 'maya', state: 'loading', pathPattern: /alerts/, steps: openAlerts },
    { name: 'error', login: 'maya', state: 'error', pathPattern: /alerts/, steps: openAlerts },
]);

defineScenarios('member-detail', [
    {
        name: 'check-ins',
        login: 'maya',
        height: 1400,
        steps: (context) => openMember(context, 'Marcus'),
    },
    {
        name: 'long-text',
        login: 'renee',
        height: 1400,
        steps: (context) => openMember(context, 'Max'),
    },
    { name: 'empty', login: 'renee', steps: (context) => openMember(context, 'Noah') },
    { name: 'goals-empty', login: 'maya', steps: openMemberTab('Noah', 'Goals') },
    { name: 'goals-long-text', login: 'maya', steps: openMemberTab('Max', 'Goals') },
    { name: 'plan-empty', login: 'maya', steps: openMemberTab('Noah', 'Plan') },
    {
        name: 'offline',
        login: 'maya',
        state: 'offline',
        steps: ({ page }) => page.getByRole('button', { name: /^Marcus.*check-in/ }).click(),
    },
    { name: 'comment-form', login: 'maya', steps: openCommentForm },
    {
        name: 'commented',
        login: 'maya',
        height: 1100,
        async steps(context) {
            await openCommentForm(context);
            await context.page.getByRole('button', { name: 'Send comment' }).click();
        },
    },
    {
        name: 'loading',
        login: 'maya',
        state: 'loading',
        pathPattern: /^\/members\//,
        steps: (context) => openMember(context, 'Marcus'),
    },
    {
        name: 'error',
        login: 'maya',
        state: 'error',
        pathPattern: /^\/members\/.*check-ins/,
        steps: (context) => openMember(context, 'Marcus'),
    },
    {
        name: 'out-of-scope',
        login: 'maya',
        async steps(context) {
            await context.app.failRequests(/^\/members\//, 404, 'not_found');
            await openMember(context, 'Marcus');
        },
    },
]);
