import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('keeps the session across a reload', async ({ page, app, server }) => {
    await app.launch({ user: await server.signInDemoUser('jordan') });

    await page.reload();

    await expect(page.getByRole('tab', { name: 'History' })).toBeVisible();
});

test('gives two users separate devices', async ({ app, secondApp, server }) => {
    await app.launch({ user: await server.signInDemoUser('jordan') });
    await secondApp.launch({ user: await server.signInDemoUser('maya') });

    await app.page.reload();

    await expect(app.page.getByRole('tab', { name: 'History' })).toBeVisible();
    await expect(secondApp.page.getByRole('tab', { name: 'Roster' })).toBeVisible();
});
