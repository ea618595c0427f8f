import { expect } from '@playwright/test';
import { test } from './support/fixtures';

// It is already Tuesday morning in Tokyo, and still Monday evening in the organization's zone.
test.use({ timezoneId: 'Asia/Tokyo' });

test('a phone that moves to Asia/Tokyo still shows Done and the same day count', async ({
    app,
    server,
}) => {
    const user = await server.signInDemoUser('jordan');
    await server.request(user, 'PUT', '/me/check-ins/daily/2027-01-11', {
        mood: 4,
        craving: 2,
        sleepHours: 7,
        updatedAt: new Date(await server.getTime()).toISOString(),
    });

    await app.launch({ user });

    await expect(app.page.getByText('Done', { exact: true })).toBeVisible();
    await expect(app.page.getByRole('button', { name: /47 days sober/ })).toBeVisible();
});

test("today's card gives the deadline in the phone's time", async ({ app, server }) => {
    await app.launch({ user: await server.signInDemoUser('jordan') });

    await expect(app.page.getByText('Open until 2:00 PM, your time.')).toBeVisible();
});
