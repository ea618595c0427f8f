import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';

async function sendMessage(page: Page, body: string) {
    await page.getByRole('textbox', { name: /^Message/ }).fill(body);
    await page.getByRole('button', { name: 'Send' }).click();
}

const findMessages = (page: Page, text: string | RegExp) =>
    page.getByTestId('message-list').getByText(text);

/** FlashList recycles its rows, so the order on screen is not the order in the document. */
function listTextsFromTop(page: Page, pattern: RegExp) {
    return findMessages(page, pattern).evaluateAll((elements) =>
        elements
            .sort(
                (left, right) =>
                    left.getBoundingClientRect().top - right.getBoundingClientRect().top,
            )
            .map(({ textContent }) => textContent),
    );
}

test('a member and a coach chat at once', async ({ app, secondApp, server }) => {
    const [memberPage, coachPage] = [app.page, secondApp.page];
    await app.launch({ user: await server.signInDemoUser('noah') });
    await secondApp.launch({ user: await server.signInDemoUser('maya') });
    await memberPage.getByRole('tab', { name: 'Messages' }).click();
    await coachPage.getByRole('tab', { name: 'Inbox' }).click();

    await sendMessage(memberPage, '<b>Hello</b>');
    await coachPage.getByRole('button', { name: /^Noah.*1 unread message.*<b>Hello<\/b>/ }).click();
    await expect(findMessages(memberPage, /^Read$/)).toBeVisible();

    for (const index of [1, 2]) {
        await Promise.all([
            sendMessage(memberPage, `Line ${index} from Noah`),
            sendMessage(coachPage, `Line ${index} from Maya`),
        ]);
    }

    for (const page of [memberPage, coachPage]) {
        await expect(findMessages(page, /^Line/)).toHaveCount(4);
        await expect(findMessages(page, 'Sending…')).toHaveCount(0);
    }
    const storedRows = await server.query(
        "SELECT body FROM messages WHERE body LIKE 'Line%' ORDER BY sequence",
    );
    for (const page of [memberPage, coachPage]) {
        await expect
            .poll(() => listTextsFromTop(page, /^Line/))
            .toEqual(storedRows.map(({ body }) => body));
    }
});

test('a long thread opens at its end, and loads older pages on scroll', async ({ app, server }) => {
    await server.query(
        `WITH conversation AS (
            INSERT INTO conversations (org_id, member_id, last_sequence, last_message_at)
            SELECT org_id, id, 120, created_at FROM users WHERE email LIKE 'noah@%' RETURNING *
        )
        INSERT INTO messages (org_id, member_id, conversation_id, sequence, sender_id, client_id, body, created_at)
        SELECT org_id, member_id, id, index, member_id, gen_random_uuid(), 'Line ' || index, last_message_at
        FROM conversation, generate_series(1, 120) AS index`,
    );
    const { page } = app;
    await app.launch({ user: await server.signInDemoUser('noah') });
    await page.getByRole('tab', { name: 'Messages' }).click();
    await expect(findMessages(page, 'Line 120')).toBeInViewport();

    await page.getByTestId('message-list').hover();
    await expect(async () => {
        await page.mouse.wheel(0, -2_000);
        await expect(findMessages(page, /^Line 1$/)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [100] });

    await sendMessage(page, 'Back at the end');
    await expect(findMessages(page, 'Back at the end')).toBeInViewport();
});

test("a member's check-in reaches the coach's open Alerts list", async ({ app, server }) => {
    await app.launch({ user: await server.signInDemoUser('maya') });
    await app.page.getByRole('tab', { name: 'Alerts, 3 open' }).click();
    await app.waitUntilIdle();

    await server.request(
        await server.signInDemoUser('noah'),
        'PUT',
        '/me/check-ins/daily/2027-01-11',
        {
            mood: 3,
            craving: 9,
            sleepHours: 6,
            updatedAt: new Date(await server.getTime()).toISOString(),
        },
    );

    await expect(app.page.getByRole('tab', { name: 'Alerts, 4 open' })).toBeVisible();
    await expect(app.page.getByRole('button', { name: /Acknowledge.*Noah/ })).toBeVisible();
});
