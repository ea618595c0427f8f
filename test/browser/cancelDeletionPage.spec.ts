import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';

async function cancelDeletion(page: Page, url: string): Promise<void> {
    await page.goto(url);
    await page.getByRole('button', { name: 'Cancel the deletion' }).click();
}

test('the emailed link cancels a deletion', async ({ page, server }) => {
    const { admin, member } = await server.createProgram();
    await server.request(admin, 'PATCH', `/users/${member.id}`, { status: 'deactivated' });
    await server.request(admin, 'POST', '/deletion-requests', { userId: member.id });
    const mail = (await server.listMails()).find(({ to }) => to === member.email);

    await cancelDeletion(page, server.apiUrl + /\/keep-my-data#\S+/.exec(mail!.text)![0]);

    await expect(page.getByRole('status')).toContainText('The deletion is cancelled');
    expect(await server.request(admin, 'GET', '/deletion-requests')).toMatchObject({ items: [] });
});

test('an unknown link is explained', async ({ page, server }) => {
    await cancelDeletion(page, `${server.apiUrl}/keep-my-data#unknown`);

    await expect(page.getByRole('status')).toContainText('This link no longer works');
});
