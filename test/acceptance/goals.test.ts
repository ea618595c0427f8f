import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { TestProgram, TestUser } from '../support/TestServer';
import { fillField, pressButton, pressControl, pressTab } from './support/controlSteps';
import { launchApp, server } from './support/harness';

const TITLE = 'Go to three meetings';
let program: TestProgram;

beforeEach(async () => {
    program = await server.createProgram();
});

async function createGoal(author: TestUser, values = {}) {
    const updatedAt = new Date(await server.getTime()).toISOString();
    const path = `/members/${program.member.id}/goals/${randomUUID()}`;
    await server.request(author, 'PUT', path, { title: TITLE, updatedAt, ...values });
    return path;
}

function expectStoredGoals(expectedGoals: object[]) {
    return waitFor(async () => {
        const path = `/members/${program.member.id}/goals`;
        expect(await server.request(program.member, 'GET', path)).toMatchObject({
            items: expectedGoals,
        });
    });
}

async function openGoalsAsCoach() {
    const device = await launchApp(program.coach);
    await pressButton(/^Jordan Reyes/);
    await pressTab('Goals');
    return device;
}

async function completeGoal() {
    await pressControl('checkbox', TITLE);
    await screen.findByRole('checkbox', { name: TITLE, checked: true });
}

it('Acceptance check 7: a member completes a coach-set goal, the coach is notified, and the member cannot delete it', async () => {
    const { member, coach } = program;
    const coachDevice = await openGoalsAsCoach();
    await pressButton('Add a goal');
    await fillField('Goal', TITLE);
    await pressButton('Save goal');
    await expectStoredGoals([{ title: TITLE, isCoachSet: true }]);
    await coachDevice.kill();

    const memberDevice = await launchApp(member);
    await pressButton(`${TITLE}, Set with coach`);
    await pressButton('Mark complete');
    await expectStoredGoals([{ status: 'completed' }]);
    expect(screen.queryByRole('button', { name: /Delete|Archive/ })).not.toBeOnTheScreen();
    const [goal] = await server.query('SELECT id FROM goals');
    const deletionPath = `/members/${member.id}/goals/${goal?.id}?updatedAt=2027-01-11T23:28:00Z`;
    await expect(server.request(member, 'DELETE', deletionPath)).rejects.toThrow('403');
    await memberDevice.kill();

    expect(await server.listPushes()).toContainEqual(
        expect.objectContaining({ userId: coach.id, kind: 'goal_completed' }),
    );
    await coachDevice.launch();
    await pressButton(/^Notifications/);
    expect(await screen.findByText('Jordan Reyes completed a goal')).toBeOnTheScreen();
});

it('adds a goal with a due date', async () => {
    await launchApp(program.member);
    await pressButton(/^Add a goal/);
    await fillField('Goal', TITLE);
    await pressButton(/^Due date/);
    fireEvent.changeText(await screen.findByTestId('date-picker'), '2027-01-15');
    await pressButton('Save goal');

    expect(await screen.findByText('Due Friday')).toBeOnTheScreen();
    await expectStoredGoals([{ title: TITLE, dueDate: '2027-01-15' }]);
});

it("deletes the member's own goal after asking", async () => {
    await createGoal(program.member);
    await launchApp(program.member);
    await pressButton(TITLE);
    await pressButton('Delete goal');
    await pressButton('Delete');

    await expectStoredGoals([]);
});

it('undoes a completion', async () => {
    await createGoal(program.member);
    await launchApp(program.member);
    await completeGoal();
    await pressButton(/^Undo/);

    await expectStoredGoals([{ status: 'active', completionUpdatedAt: expect.any(String) }]);
});

it('removes a completed goal from Home once the time to undo has passed', async () => {
    await createGoal(program.member);
    const device = await launchApp(program.member);
    await completeGoal();
    await device.advanceTime(6_000);

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

it('shows on Home the three goals that are due first', async () => {
    for (const day of [15, 12, 14, 13]) {
        await createGoal(program.member, { title: `Goal ${day}`, dueDate: `2027-01-${day}` });
    }
    await launchApp(program.member);

    const titles = (await screen.findAllByText(/^Goal \d/)).map(({ props }) => props.children);
    expect(titles).toEqual(['Goal 12', 'Goal 13', 'Goal 14']);
});

it('keeps the form open when its goal is deleted on another phone', async () => {
    const path = await createGoal(program.member);
    await launchApp(program.member);
    await pressButton(TITLE);
    await fillField('Goal', 'Go to four meetings');
    const updatedAt = new Date(await server.getTime()).toISOString();
    await server.request(program.member, 'DELETE', `${path}?updatedAt=${updatedAt}`);
    await screen.findByText('Add a goal', { includeHiddenElements: true });

    expect(screen.getByDisplayValue('Go to four meetings')).toBeOnTheScreen();
});

it('lets a coach archive a goal and restore it', async () => {
    await createGoal(program.coach);
    await openGoalsAsCoach();
    await pressButton(`${TITLE}, Set with coach`);
    await pressButton('Archive goal');
    await pressButton('Archive');
    await expectStoredGoals([{ status: 'archived' }]);

    await pressButton(`${TITLE}, Set with coach`);
    await pressButton('Restore goal');
    await expectStoredGoals([{ status: 'active' }]);
});

it('hides an archived goal from the member', async () => {
    const path = await createGoal(program.coach);
    const updatedAt = new Date(await server.getTime()).toISOString();
    await server.request(program.coach, 'PUT', `${path}/archival`, { isArchived: true, updatedAt });
    await launchApp(program.member);
    await pressButton('See all goals');

    expect(await screen.findByText('No goals yet.')).toBeOnTheScreen();
});

it('shows a coach the unsent goal of a member who was reassigned', async () => {
    const { member, otherCoach, admin } = program;
    const device = await openGoalsAsCoach();
    await pressButton('Add a goal');
    await fillField('Goal', TITLE);
    await device.setOnline(false);
    await pressButton('Save goal');
    await screen.findByText('Waiting to sync');
    await server.request(admin, 'PATCH', `/users/${member.id}`, { coachId: otherCoach.id });

    await device.setOnline(true);
    await pressButton('Go back');

    expect(await screen.findByText('Goal change not sent')).toBeOnTheScreen();
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
});
