import { fireEvent, screen } from '@testing-library/react-native';
import type { TestUser } from '../../support/TestServer';
import { pressButton } from './accountSteps';
import { launchApp } from './harness';
import type { TestDevice } from './TestDevice';

export async function pressControl(
    role: 'tab' | 'radio' | 'checkbox' | 'switch',
    name: string | RegExp,
): Promise<void> {
    fireEvent.press(await screen.findByRole(role, { name }));
}

export async function openPeople(admin: TestUser): Promise<TestDevice> {
    const device = await launchApp(admin);
    await pressControl('tab', 'People');
    return device;
}

/** Opens the row `rowName` of the Program menu. */
export async function openProgramScreen(admin: TestUser, rowName: RegExp): Promise<TestDevice> {
    const device = await openPeople(admin);
    await pressControl('tab', 'Program');
    await pressButton(rowName);
    return device;
}
