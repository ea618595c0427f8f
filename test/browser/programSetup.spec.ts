import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { TEST_PASSWORD, type TestServer } from '../support/TestServer';
import { test } from './support/fixtures';
import { PreviewApp } from './support/PreviewApp';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const COACH_EMAIL = 'coach@harbor.example.org';
const MEMBER_COUNT = 59;
const DAY_MS = 86_400_000;

const PEOPLE_CSV = [
    'Name;Email;Role;House;Coach email',
    ...Array.from(
        { length: MEMBER_COUNT },
        (_, index) =>
            `Résident ${index};resident${index}@harbor.example.org;;House ${index % 3};${COACH_EMAIL}`,
    ),
    `Inês Faria;${COACH_EMAIL};Coach;;`,
].join('\r\n');

/** Returns the command's output, which holds the administrator's invite link. */
async function createOrganization(server: TestServer): Promise<string> {
    const options = [
        '--name',
        'Harbor House',
        '--timezone',
        'UTC',
        '--admin-email',
        'director@harbor.example.org',
    ];
    const { stdout } = await promisify(execFile)(
        'npm',
        ['run', 'organization:create', '--', ...options],
        {
            cwd: SERVER_DIRECTORY,
            env: {
                ...process.env,
                DATABASE_URL: server.databaseUrl,
                PUBLIC_URL: 'https://handrail.example.org',
            },
        },
    );
    // The command dates the invite by the system clock. The next noon is within its 7 days.
    await server.setTime(Math.ceil(Date.now() / DAY_MS) * DAY_MS + DAY_MS / 2);
    return stdout;
}

async function acceptInvite(app: PreviewApp, textWithLink: string, displayName?: string) {
    const { page } = app;
    await app.launch({ link: `handrail://invite#${/\/invite#(\S+)/.exec(textWithLink)?.[1]}` });
    if (displayName) {
        await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
    }
    await page.getByLabel('Choose a password', { exact: true }).fill(TEST_PASSWORD);
    await page.getByRole('checkbox', { name: 'I understand and agree' }).click();
    await page.getByRole('button', { name: 'Join', exact: true }).click();
}

test("a new program imports 60 people, and a member's first check-in reaches their coach's Roster", async ({
    app: adminApp,
    secondApp: memberApp,
    browser,
    server,
}) => {
    test.slow();
    const coachApp = new PreviewApp(await browser.newPage(), server);

    await test.step('The administrator joins and imports the spreadsheet', async () => {
        const { page } = adminApp;
        await acceptInvite(adminApp, await createOrganization(server), 'Ruth Adler');
        await page.getByRole('button', { name: 'Import from a spreadsheet' }).click();
        const fileChooser = page.waitForEvent('filechooser');
        await page.getByRole('button', { name: 'Choose a file' }).click();
        await (
            await fileChooser
        ).setFiles({ name: 'people.csv', mimeType: 'text/csv', buffer: Buffer.from(PEOPLE_CSV) });
        await expect(page.getByText('3 houses will be added')).toBeVisible();
        await page.getByRole('button', { name: 'Send 60 invites' }).click();
        await expect(page.getByText('We’re emailing 60 invites')).toBeVisible();
    });

    const mails = await server.listMails();
    const getMailText = (email: string) => mails.find(({ to }) => to === email)!.text;
    expect(mails).toHaveLength(60);

    await test.step('A member joins from their email and checks in', async () => {
        const { page } = memberApp;
        await acceptInvite(memberApp, getMailText('resident7@harbor.example.org'));
        await page.getByRole('button', { name: 'Check in', exact: true }).click();
        await page.getByRole('radio', { name: 'Good' }).click();
        await page.getByRole('button', { name: 'Save check-in' }).click();
        await memberApp.waitUntilIdle();
    });

    await test.step('The coach joins and sees the check-in', async () => {
        await acceptInvite(coachApp, getMailText(COACH_EMAIL));
        await expect(
            coachApp.page.getByRole('button', { name: /^Résident 7, checked in today/ }),
        ).toBeVisible();
    });
    await coachApp.page.close();
});
