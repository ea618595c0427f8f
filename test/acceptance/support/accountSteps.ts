import { screen } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../../support/TestServer';
import { fillField, pressButton } from './controlSteps';

export const NEW_PASSWORD = 'seven quiet morning walks';

export async function expectHome(): Promise<void> {
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
}

export async function signIn(
    { email }: { email: string },
    password = TEST_PASSWORD,
): Promise<void> {
    await fillField('Email', email);
    await fillField('Password', password);
    await pressButton('Sign in');
}

/** Starts on a tab. */
export async function signOut(): Promise<void> {
    await pressButton('Account');
    await pressButton('Sign out');
    await screen.findByRole('button', { name: 'Stay signed in' });
    await pressButton(/^Sign out( anyway)?$/);
    await screen.findByRole('button', { name: 'Sign in' });
}
