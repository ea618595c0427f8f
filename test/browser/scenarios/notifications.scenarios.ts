import type { Page } from '@playwright/test';
import { defineScenarios } from '../support/defineScenarios';

const openList = ({ page }: { page: Page }) =>
    page.getByRole('button', { name: /^Notifications/ }).click();
const openAccount = ({ page }: { page: Page }) =>
    page.getByRole('button', { name: 'Account' }).click();

function setPermission(page: Page, permission: 'denied' | 'undetermined'): Promise<void> {
    return page.evaluate((value) => {
        window.device.appState.setState('background');
        window.device.notifications.permission = value;
        window.device.appState.setState('active');
    }, permission);
}

defineScenarios('notifications', [
    { name: 'member', login: 'jordan', steps: openList },
    { name: 'staff', login: 'maya', steps: openList },
    { name: 'empty', login: 'noah', steps: openList },
    { name: 'loading', login: 'maya', state: 'loading', steps: openList },
    { name: 'error', login: 'maya', state: 'error', pathPattern: /notifications/, steps: openList },
    { name: 'offline', login: 'jordan', state: 'offline', steps: openList },
    {
        name: 'not-asked',
        login: 'noah',
        async steps({ page }) {
            await setPermission(page, 'undetermined');
            await openList({ page });
        },
    },
    { name: 'settings-member', login: 'jordan', steps: openAccount },
    {
        name: 'settings-staff-denied',
        login: 'maya',
        async steps({ page }) {
            await setPermission(page, 'denied');
            await openAccount({ page });
        },
    },
]);
