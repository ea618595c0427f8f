import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';
import { listLayoutViolations } from './support/listLayoutViolations';

test.use({ viewport: { width: 320, height: 568 }, fontScale: 2 });

test.beforeEach(async ({ app, server }) => {
    await app.launch({ user: await server.signInDemoUser('jordan') });
});

function pressButton(page: Page, name: string): Promise<void> {
    return page.getByRole('button', { name, exact: true }).click();
}

test('body text is twice its normal size', async ({ page }) => {
    await expect(page.getByText('Update my résumé')).toHaveCSS('font-size', '30px');
});

for (const tabName of ['Home', 'History', 'Journal', 'Messages']) {
    test(`no text overlaps on ${tabName}`, async ({ page, app }) => {
        await page.getByRole('tab', { name: tabName }).click();
        await app.waitUntilIdle();

        expect(await listLayoutViolations(page)).toEqual([]);
    });
}

for (const buttonName of ['Check in', 'Get help', 'Account']) {
    test(`no text overlaps after pressing ${buttonName}`, async ({ page, app }) => {
        await pressButton(page, buttonName);
        await app.waitUntilIdle();

        expect(await listLayoutViolations(page)).toEqual([]);
    });
}

test('a check-in can be saved', async ({ page }) => {
    await pressButton(page, 'Check in');
    await page.getByRole('radio', { name: 'Good' }).click();
    await pressButton(page, 'Save check-in');

    await expect(page.getByText('Check-in saved')).toBeInViewport();
});

test('Save stays reachable below an error', async ({ page, app }) => {
    await pressButton(page, 'Account');
    await page.getByRole('button', { name: /^Name/ }).click();
    await app.failRequests(/^\/me$/);
    await page.getByRole('textbox').fill('Jordan R.');
    await pressButton(page, 'Save name');
    await page.getByRole('alert').waitFor();

    const saveButton = page.getByRole('button', { name: 'Save name' });

    await expect(saveButton).toBeInViewport({ ratio: 1 });
});
