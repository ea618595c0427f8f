import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { ConfirmDialog } from './ConfirmDialog';
import { Text } from './Text';

function createScreen(isVisible: boolean, onCancel = jest.fn()): ReactElement {
    return (
        <>
            <Text>Journal</Text>
            <ConfirmDialog
                isVisible={isVisible}
                title="Delete this entry?"
                message="This can't be undone."
                confirmLabel="Delete"
                onConfirm={jest.fn()}
                onCancel={onCancel}
            />
        </>
    );
}

afterEach(() => jest.restoreAllMocks());

describe('ConfirmDialog', () => {
    it('hides the screen from screen readers while visible', () => {
        renderWithProviders(createScreen(true));
        expect(screen.queryByText('Journal')).toBeNull();
    });

    it('exposes the screen again after closing', () => {
        renderWithProviders(createScreen(true));
        screen.rerender(createScreen(false));
        expect(screen.getByText('Journal')).toBeOnTheScreen();
    });

    it('closes the keyboard of the screen below', () => {
        const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
        renderWithProviders(createScreen(true));
        expect(dismissKeyboard).toHaveBeenCalledTimes(1);
    });

    it('announces its title', () => {
        const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
        renderWithProviders(createScreen(true));
        expect(announce).toHaveBeenCalledWith('Delete this entry?');
    });

    it("cancels on Android's back button", () => {
        jest.replaceProperty(Platform, 'OS', 'android');
        const addListener = jest.spyOn(BackHandler, 'addEventListener');
        const onCancel = jest.fn();
        renderWithProviders(createScreen(true, onCancel));
        const pressBack = addListener.mock.lastCall?.[1] as () => boolean;
        pressBack();
        expect(onCancel).toHaveBeenCalledTimes(1);
    });
});
