import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test("a member's craving of 9 reaches their coach's open Alerts tab", async ({
    app,
    secondApp,
    server,
}) => {
    const [memberPage, coachPage] = [app.page, secondApp.page];
    await secondApp.launch({ user: await server.signInDemoUser('maya') });
    await coachPage.getByRole('tab', { name: /^Alerts/ }).click();
    await app.launch({ user: await server.signInDemoUser('jordan') });

    await memberPage.getByRole('button', { name: 'Check in', exact: true }).click();
    await memberPage.getByRole('radio', { name: 'Okay' }).click();
    const slider = memberPage.getByRole('slider', { name: 'Cravings' });
    const { width, height } = (await slider.boundingBox())!;
    await slider.click({ position: { x: width * 0.9, y: height / 2 } });
    await memberPage.getByRole('button', { name: 'Save check-in' }).click();

    await expect(
        coachPage.getByRole('button', { name: /^Acknowledge: Jordan Reyes/ }),
    ).toBeVisible();
    await expect(coachPage.getByText(/^Cravings 9 of 10, mood okay/)).toBeVisible();
});
