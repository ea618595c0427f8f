import type { TestUser } from '../../support/TestServer';
import { pressButton, pressTab } from './controlSteps';
import { launchApp } from './harness';
import type { TestDevice } from './TestDevice';

export async function openPeople(admin: TestUser): Promise<TestDevice> {
    const device = await launchApp(admin);
    await pressTab('People');
    return device;
}

/** Opens the row `rowName` of the Program menu. */
export async function openProgramScreen(admin: TestUser, rowName: RegExp): Promise<TestDevice> {
    const device = await openPeople(admin);
    await pressTab('Program');
    await pressButton(rowName);
    return device;
}
