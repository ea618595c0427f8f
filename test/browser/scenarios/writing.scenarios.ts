import { defineScenarios } from '../support/defineScenarios';

type Step = NonNullable<Parameters<typeof defineScenarios>[1][number]['steps']>;

const pressCheckbox: Step = ({ page }) => page.getByRole('checkbox').first().click();
const refuseEntryWrites: Step = ({ app }) =>
    app.failRequests(/journal-entries\/./, 409, 'record_deleted');

function pressButton(name: string | RegExp): Step {
    return ({ page }) => page.getByRole('button', { name, exact: true }).first().click();
}

function pressTab(name: string): Step {
    return ({ page }) => page.getByRole('tab', { name }).click();
}

function fillField(name: string, text: string): Step {
    return ({ page }) => page.getByRole('textbox', { name }).fill(text);
}

function fillSearch(text: string): Step {
    return ({ page }) => page.getByRole('searchbox').fill(text);
}

function chainSteps(...steps: Step[]): Step {
    return async (context) => {
        for (const step of steps) {
            await step(context);
        }
    };
}

const openJournal = pressTab('Journal');
const openGratitude = chainSteps(openJournal, pressTab('Gratitude'));
const openEntry = chainSteps(openJournal, pressButton(/^January 10/));
const openSearch = chainSteps(openJournal, pressButton('Search your journal'));
const typeEntry = chainSteps(
    openJournal,
    pressButton('Write about today'),
    fillField('Your entry', 'Took the long way home and stopped by the river. Quiet, for once.'),
);
const saveEntry = chainSteps(typeEntry, pressButton('Save'));
const openGoals = pressButton('See all goals');
const openPlan = pressButton('Recovery plan');
const openMemberTab = (memberName: string, tabName: string) =>
    chainSteps(
        fillSearch(memberName),
        pressButton(new RegExp(`^${memberName}.*check-in`)),
        pressTab(tabName),
    );

defineScenarios('journal', [
    { name: 'entries', login: 'jordan', steps: openJournal },
    { name: 'empty', login: 'noah', steps: openJournal },
    {
        name: 'loading',
        login: 'jordan',
        state: 'loading',
        pathPattern: /journal/,
        steps: openJournal,
    },
    { name: 'error', login: 'jordan', state: 'error', pathPattern: /journal/, steps: openJournal },
    { name: 'pending', login: 'jordan', state: 'offline', steps: saveEntry },
    {
        name: 'failed',
        login: 'jordan',
        arrange: refuseEntryWrites,
        steps: saveEntry,
    },
    { name: 'search', login: 'jordan', steps: chainSteps(openSearch, fillSearch('night')) },
    { name: 'no-match', login: 'jordan', steps: chainSteps(openSearch, fillSearch('zebra')) },
    { name: 'new-entry', login: 'jordan', steps: typeEntry },
    { name: 'long-entry', login: 'max', steps: openEntry },
    {
        name: 'delete-entry',
        login: 'jordan',
        steps: chainSteps(openEntry, pressButton('Delete entry')),
    },
    { name: 'gratitude', login: 'jordan', steps: openGratitude },
    { name: 'gratitude-empty', login: 'noah', steps: openGratitude },
    {
        name: 'gratitude-form',
        login: 'jordan',
        steps: chainSteps(openGratitude, pressButton(/grateful for/), pressButton('Save')),
    },
]);

defineScenarios('goals', [
    { name: 'list', login: 'jordan', steps: openGoals },
    { name: 'empty', login: 'noah', steps: openGoals },
    { name: 'long-text', login: 'max', steps: openGoals },
    { name: 'loading', login: 'jordan', state: 'loading', pathPattern: /goals/, steps: openGoals },
    { name: 'error', login: 'jordan', state: 'error', pathPattern: /goals/, steps: openGoals },
    {
        name: 'undo',
        login: 'jordan',
        state: 'offline',
        steps: chainSteps(openGoals, pressCheckbox),
    },
    { name: 'new-goal', login: 'jordan', steps: chainSteps(openGoals, pressButton('New goal')) },
    { name: 'edit-goal', login: 'jordan', steps: pressButton(/, Due /) },
    { name: 'coach-set', login: 'jordan', steps: pressButton(/Set with coach/) },
    { name: 'staff-tab', login: 'maya', steps: openMemberTab('Jordan', 'Goals') },
    {
        name: 'staff-archive',
        login: 'maya',
        steps: chainSteps(
            openMemberTab('Jordan', 'Goals'),
            pressButton(/Set with coach/),
            pressButton('Archive goal'),
        ),
    },
]);

defineScenarios('plan', [
    { name: 'written', login: 'jordan', steps: openPlan },
    { name: 'empty', login: 'noah', steps: openPlan },
    { name: 'loading', login: 'jordan', state: 'loading', pathPattern: /plan$/, steps: openPlan },
    { name: 'error', login: 'jordan', state: 'error', pathPattern: /plan$/, steps: openPlan },
    { name: 'form', login: 'noah', steps: chainSteps(openPlan, pressButton('Add coping steps')) },
    { name: 'help', login: 'jordan', height: 1000, steps: pressButton('Get help') },
    { name: 'staff-tab', login: 'maya', steps: openMemberTab('Jordan', 'Plan') },
]);
