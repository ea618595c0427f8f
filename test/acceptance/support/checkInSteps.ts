import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { TestUser } from '../../support/TestServer';
import { pressButton, pressControl } from './controlSteps';
import { server } from './harness';

export const NOTE_LABEL = 'Note for your coach (optional)';

export async function openWeeklyForm(): Promise<void> {
    await pressButton('Add');
    await pressButton(/^Weekly check-in/);
}

export async function selectMood(label: string): Promise<void> {
    await pressControl('radio', label);
}

/** Fills in the open form, saves it, and waits for it to close. */
export async function submitCheckIn(moodLabel: string, craving?: number): Promise<void> {
    await selectMood(moodLabel);
    if (craving !== undefined) {
        fireEvent(screen.getByLabelText('Cravings'), 'valueChange', craving);
    }
    await pressButton('Save check-in');
    await waitFor(() =>
        expect(screen.queryByRole('button', { name: 'Save check-in' })).not.toBeOnTheScreen(),
    );
}

/** Waits until the server's check-ins, oldest first, match `expectedRows`. */
export async function waitForStoredCheckIns(expectedRows: object[]): Promise<void> {
    await waitFor(async () =>
        expect(
            await server.query(
                `SELECT kind, local_date::text, mood, craving, sleep_hours, note, wins, challenges
                 FROM check_ins ORDER BY created_at`,
            ),
        ).toMatchObject(expectedRows),
    );
}

/** Stores a daily check-in, saved at 17:00 UTC, for each of the `dayCount` days up to `endDate`. */
export async function insertCheckIns(
    memberId: string,
    endDate: string,
    dayCount: number,
): Promise<void> {
    await server.query(
        `INSERT INTO check_ins
             (org_id, member_id, kind, local_date, mood, craving, sleep_hours, created_at, updated_at, received_at)
         SELECT org_id, id, 'daily', saved_at::date, 3, 4, 6.5, saved_at, saved_at, saved_at
         FROM users, generate_series(0, $3 - 1) AS days_ago,
             LATERAL (SELECT ($2::date - days_ago + time '17:00') AT TIME ZONE 'UTC') AS times (saved_at)
         WHERE id = $1`,
        [memberId, endDate, dayCount],
    );
}

/** Saves the check-in of January 11, the harness's first day, as if from the member's phone. */
export async function saveTodayCheckIn(
    member: TestUser,
    values: object = {},
    kind = 'daily',
): Promise<{ id: string }> {
    return server.request(member, 'PUT', `/me/check-ins/${kind}/2027-01-11`, {
        mood: 4,
        craving: 2,
        sleepHours: 7,
        updatedAt: new Date(await server.getTime()).toISOString(),
        ...values,
    });
}
