import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
    // A dialog's button can share its name with the row that opened it, and comes later.
    fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

export async function pressControl(
    role: 'tab' | 'radio' | 'checkbox' | 'switch',
    name: string | RegExp,
): Promise<void> {
    fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressTab(name: string | RegExp): Promise<void> {
    return pressControl('tab', name);
}

export async function fillField(label: string, text: string): Promise<void> {
    fireEvent.changeText(await screen.findByLabelText(label), text);
}
