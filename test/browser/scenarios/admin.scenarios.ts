import type { Page } from '@playwright/test';
import { defineScenarios } from '../support/defineScenarios';

const IMPORT_CSV = [
    'Name,Email,Role,House,Coach email,Room',
    'José Álvarez,jose@example.org,member,Birch Court,ines@example.org,4',
    'Inês Faria,ines@example.org,coach,,,',
    'Tom Reed,tom at example.org,member,Birch Court,,5',
    'Ava Stone,ava@example.org,janitor,,,',
    'Lena Voss,lena@example.org,member,Cedar House,maya@example.com,2',
    'Jordan Reyes,jordan@example.com,member,,,',
].join('\n');

const INVITE_BUTTON_NAMES = ['Add people', /^Invite someone/];
const IMPORT_BUTTON_NAMES = ['Add people', /^Import from a spreadsheet/];

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
    for (const name of names) {
        await page.getByRole('button', { name, exact: true }).click();
    }
}

/** Steps that open People, then press the buttons called `names` in turn. */
function openPeople(...names: (string | RegExp)[]) {
    return async ({ page }: { page: Page }) => {
        await page.getByRole('tab', { name: 'People' }).click();
        await pressButtons(page, ...names);
    };
}

function openProgram(...names: (string | RegExp)[]) {
    return async ({ page }: { page: Page }) => {
        await openPeople()({ page });
        await page.getByRole('tab', { name: 'Program' }).click();
        await pressButtons(page, ...names);
    };
}

function searchPeople(searchText: string, ...names: (string | RegExp)[]) {
    return async ({ page }: { page: Page }) => {
        await openPeople()({ page });
        await page.getByRole('searchbox', { name: 'Search people' }).fill(searchText);
        await pressButtons(page, ...names);
    };
}

function importFile(buffer: Buffer, ...names: (string | RegExp)[]) {
    return async ({ page }: { page: Page }) => {
        await openPeople(...IMPORT_BUTTON_NAMES)({ page });
        const fileChooser = page.waitForEvent('filechooser');
        await pressButtons(page, 'Choose a file');
        await (await fileChooser).setFiles({ name: 'Residents.csv', mimeType: 'text/csv', buffer });
        await pressButtons(page, ...names);
    };
}

async function sendInvite({ page }: { page: Page }) {
    await openPeople(...INVITE_BUTTON_NAMES)({ page });
    await page.getByRole('textbox', { name: 'Email' }).fill('ava@example.org');
    await page.getByRole('textbox', { name: 'Name' }).fill('Ava Stone');
    await pressButtons(page, 'Send invite');
}

const login = 'renee';

defineScenarios('admin', [
    { name: 'setup-guide', login: 'pat' },
    {
        name: 'people',
        login,
        arrange: ({ server }) =>
            server.query("UPDATE users SET coach_id = NULL WHERE display_name ~ '^(Al|Cas)'"),
        steps: openPeople(),
    },
    { name: 'people-loading', login, state: 'loading', steps: openPeople() },
    { name: 'people-error', login, state: 'error', pathPattern: /^\/users/, steps: openPeople() },
    { name: 'people-offline', login, state: 'offline', steps: openPeople() },
    { name: 'people-no-match', login, steps: searchPeople('zzz') },
    { name: 'people-add', login, steps: openPeople('Add people') },
    { name: 'program', login, steps: openProgram() },
    { name: 'person-member', login, steps: searchPeople('jordan', /^Jordan.*Member ·/) },
    { name: 'person-long-name', login, steps: searchPeople('max@', /^Max.*Member ·/) },
    {
        name: 'person-coach-sheet',
        login,
        steps: searchPeople('jordan', /^Jordan.*Member ·/, /^Coach,/),
    },
    { name: 'person-staff', login, steps: searchPeople('dev@', /^Dev.*House manager/) },
    {
        name: 'person-role-sheet',
        login,
        steps: searchPeople('dev@', /^Dev.*House manager/, /^Role,/),
    },
    {
        name: 'person-loading',
        login,
        state: 'loading',
        pathPattern: /^\/users\//,
        steps: openPeople(/^Aisha.*Member/),
    },
    {
        name: 'person-error',
        login,
        state: 'error',
        pathPattern: /^\/users\//,
        steps: openPeople(/^Aisha.*Member/),
    },
    { name: 'person-invited', login, steps: searchPeople('casey', /^Casey.*Member/) },
    { name: 'person-resent', login, steps: searchPeople('casey', /^Casey.*Member/, 'Resend') },
    { name: 'person-deactivated', login, steps: searchPeople('riley', /^Riley.*Member/) },
    { name: 'person-handover', login, steps: searchPeople('maya', /^Maya.*Coach/, 'Deactivate') },
    { name: 'invite', login, steps: openPeople(...INVITE_BUTTON_NAMES) },
    { name: 'invite-invalid', login, steps: openPeople(...INVITE_BUTTON_NAMES, 'Send invite') },
    { name: 'invite-sent', login, steps: sendInvite },
    { name: 'houses', login, steps: openProgram(/^Houses/) },
    { name: 'houses-empty', login: 'pat', steps: openProgram(/^Houses/) },
    {
        name: 'houses-error',
        login,
        state: 'error',
        pathPattern: /^\/houses/,
        steps: openProgram(/^Houses/),
    },
    { name: 'house-edit', login, steps: openProgram(/^Houses/, /^Oak.*staff/) },
    { name: 'settings', login, steps: openProgram(/^Program settings/) },
    { name: 'settings-time-zone', login, steps: openProgram(/^Program settings/, /^Time zone/) },
    { name: 'settings-phone', login, steps: openProgram(/^Program settings/, /^Crisis line/) },
    { name: 'log', login, steps: openProgram(/^Activity log/) },
    {
        name: 'log-changes',
        login,
        async steps({ page }) {
            await openProgram(/^Activity log/)({ page });
            await page.getByRole('tab', { name: 'Changes' }).click();
        },
    },
    { name: 'log-loading', login, state: 'loading', steps: openProgram(/^Activity log/) },
    { name: 'log-empty', login: 'pat', steps: openProgram(/^Activity log/) },
    { name: 'import', login, steps: openPeople(...IMPORT_BUTTON_NAMES) },
    { name: 'import-preview', login, height: 1100, steps: importFile(Buffer.from(IMPORT_CSV)) },
    { name: 'import-sent', login, steps: importFile(Buffer.from(IMPORT_CSV), 'Send 3 invites') },
    { name: 'import-not-utf8', login, steps: importFile(Buffer.from(IMPORT_CSV, 'latin1')) },
    { name: 'report', login, height: 1800, steps: openProgram(/^Report/) },
    {
        name: 'report-dates',
        login,
        async steps({ page }) {
            await openProgram(/^Report/)({ page });
            await page.getByRole('tab', { name: 'Dates' }).click();
        },
    },
    { name: 'report-empty', login: 'pat', steps: openProgram(/^Report/) },
    { name: 'report-loading', login, state: 'loading', steps: openProgram(/^Report/) },
    {
        name: 'report-error',
        login,
        state: 'error',
        pathPattern: /^\/report/,
        steps: openProgram(/^Report/),
    },
]);
