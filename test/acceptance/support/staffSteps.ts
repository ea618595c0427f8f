import { fireEvent, screen } from '@testing-library/react-native';
import type { TestUser } from '../../support/TestServer';
import { server } from './harness';

export async function pressButton(name: string | RegExp): Promise<void> {
    fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressTab(name: string | RegExp): Promise<void> {
    fireEvent.press(await screen.findByRole('tab', { name }));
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
