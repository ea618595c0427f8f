import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../../support/TestServer';

export const NEW_PASSWORD = 'seven quiet morning walks';

export async function pressButton(name: string | RegExp): Promise<void> {
    // A dialog's button can share its name with the row that opened it, and comes later.
    fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

export async function fillField(label: string, text: string): Promise<void> {
    fireEvent.changeText(await screen.findByLabelText(label), text);
}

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
