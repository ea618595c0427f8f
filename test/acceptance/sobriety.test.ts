import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { submitCheckIn } from './support/checkInSteps';
import { pressButton } from './support/controlSteps';
import { launchApp, server } from './support/harness';

function findDayCount(dayCount: number) {
    return screen.findByRole('button', { name: new RegExp(`\\. ${dayCount} days? sober`) });
}

async function pickDate(localDate: string) {
    await pressButton(/^(New s|S)tart date,/);
    fireEvent.changeText(screen.getByTestId('date-picker'), localDate);
}

async function setStartDate(localDate: string) {
    await pressButton('Set start date');
    await pickDate(localDate);
    await pressButton('Save date');
}

async function launchWithStartDate(startDate: string) {
    const { member } = await server.createProgram();
    await server.request(member, 'PUT', `/me/sobriety-periods/${crypto.randomUUID()}`, {
        periodIndex: 0,
        startDate,
        updatedAt: new Date(await server.getTime()).toISOString(),
    });
    return { member, device: await launchApp(member) };
}

async function startAgain(localDate: string) {
    await pressButton(/days? sober/);
    await pressButton(/^Start again/);
    await pickDate(localDate);
    await pressButton('Save new date');
}

function waitForStoredPeriods(expectedRanges: (string | null)[][]) {
    return waitFor(async () => {
        const rows = await server.query(
            'SELECT start_date::text, ended_at::text FROM sobriety_periods ORDER BY 1',
        );
        expect(rows.map((row) => [row.start_date, row.ended_at])).toEqual(expectedRanges);
    });
}

describe('setting the date', () => {
    it('Acceptance check 6: a start date 10 days ago shows 10', async () => {
        await launchApp((await server.createProgram()).member);

        await setStartDate('2027-01-01');

        expect(await findDayCount(10)).toBeOnTheScreen();
        await waitForStoredPeriods([['2027-01-01', null]]);
    });

    it('stores a first date 200 days ago as one period, with no earlier one', async () => {
        await launchApp((await server.createProgram()).member);

        await setStartDate('2026-06-25');
        fireEvent.press(await findDayCount(200));

        await screen.findByText('Milestones');
        expect(screen.queryByText('Earlier periods')).not.toBeOnTheScreen();
        await waitForStoredPeriods([['2026-06-25', null]]);
    });

    it('stores today when it is picked at 22:15', async () => {
        await server.setTime('2027-01-12T03:15:00Z');
        await launchApp((await server.createProgram()).member);

        await pressButton('Set start date');
        await pressButton('Save date');

        await waitForStoredPeriods([['2027-01-11', null]]);
    });

    it('refuses tomorrow at 22:15', async () => {
        await server.setTime('2027-01-12T03:15:00Z');
        await launchApp((await server.createProgram()).member);

        await setStartDate('2027-01-12');

        expect(await screen.findByText('Choose today or an earlier day.')).toBeOnTheScreen();
    });
});

describe('counting', () => {
    it('reads "Today is day 0", and 1 from the next midnight', async () => {
        const { device } = await launchWithStartDate('2027-01-11');
        await screen.findByText('Today is day 0');

        await device.setTime('2027-01-12T05:00:30Z');

        expect(await findDayCount(1)).toBeOnTheScreen();
    });

    it('shows 366 and the one-year milestone across a leap day', async () => {
        await server.setTime('2028-03-01T17:00:00Z');
        await launchWithStartDate('2027-03-01');

        await findDayCount(366);
        expect(screen.getByText('1 year today')).toBeOnTheScreen();
    });

    it('shows 1 at 00:30 after the day on which the clocks go forward', async () => {
        await server.setTime('2027-03-15T04:30:00Z');
        await launchWithStartDate('2027-03-14');

        expect(await findDayCount(1)).toBeOnTheScreen();
    });

    it.each(['active', 'background'] as const)(
        'rolls Home over when midnight passes in the %s state',
        async (state) => {
            const { device } = await launchWithStartDate('2027-01-01');
            await pressButton('Check in');
            await submitCheckIn('Good');

            await device.setAppState(state);
            await device.setTime('2027-01-12T05:01:00Z');
            await device.setAppState('active');

            await findDayCount(11);
            expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
        },
    );
});

describe('changing the date', () => {
    it('corrects the current period', async () => {
        await launchWithStartDate('2027-01-01');

        await pressButton(/days sober/);
        await pressButton(/^Correct my date/);
        await pickDate('2026-12-30');
        await pressButton('Save date');

        await waitForStoredPeriods([['2026-12-30', null]]);
    });

    it('says that the earlier days still count after starting again', async () => {
        await launchWithStartDate('2026-09-04');

        await startAgain('2027-01-10');

        expect(await screen.findByText('Your 128 days still count.')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Message my team' })).toBeOnTheScreen();
    });

    it('ends on one new period when two phones start again', async () => {
        const { member, device } = await launchWithStartDate('2026-09-04');
        await findDayCount(129);
        await device.setOnline(false);
        await startAgain('2027-01-10');
        await screen.findByText('Your 128 days still count.');
        await device.kill();
        const otherDevice = await launchApp(member);
        await otherDevice.advanceTime(60_000);
        await startAgain('2027-01-09');
        const expectedRanges = [
            ['2026-09-04', '2027-01-09'],
            ['2027-01-09', null],
        ];
        await waitForStoredPeriods(expectedRanges);
        await otherDevice.kill();

        await device.launch();
        await findDayCount(1);
        await device.setOnline(true);

        expect(await findDayCount(2)).toBeOnTheScreen();
        await waitForStoredPeriods(expectedRanges);
    });
});
