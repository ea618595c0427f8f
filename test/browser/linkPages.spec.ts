import { expect } from '@playwright/test';
import { test } from './support/fixtures';

for (const path of ['invite', 'reset-password']) {
    test(`/${path} hands the token in its fragment to the app`, async ({ page, server }) => {
        await page.goto(`${server.apiUrl}/${path}#token_1-A`);
        await expect(page.getByRole('link', { name: 'Open Handrail' })).toHaveAttribute(
            'href',
            `handrail://${path}#token_1-A`,
        );
    });
}

test('/invite copies its link', async ({ page, server }) => {
    const link = `${server.apiUrl}/invite#token`;
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.goto(link);
    await page.getByRole('button', { name: 'Copy link' }).click();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(link);
});

test('/invite explains a link without a token', async ({ page, server }) => {
    await page.goto(`${server.apiUrl}/invite`);
    await expect(page.getByText('Part of this link is missing')).toBeVisible();
});
