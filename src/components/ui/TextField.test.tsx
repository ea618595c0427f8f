import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TextField } from './TextField';

describe('TextField', () => {
    it('counts code points, not UTF-16 units', () => {
        render(<TextField label="Note" value="a🙂" multiline characterLimit={2000} />);
        expect(screen.getByText('2 / 2,000')).toBeOnTheScreen();
    });

    it('hides a single-line counter far from the limit', () => {
        render(<TextField label="Title" value="abc" characterLimit={10} />);
        expect(screen.queryByText('3 / 10')).toBeNull();
    });

    it('shows a single-line counter near the limit', () => {
        render(<TextField label="Title" value="abcdefgh" characterLimit={10} />);
        expect(screen.getByText('8 / 10')).toBeOnTheScreen();
    });

    it('reveals a password on request', () => {
        render(<TextField label="Password" value="secret" isPassword />);
        fireEvent.press(screen.getByRole('button', { name: 'Show password' }));
        expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
    });

    it('announces its error', () => {
        render(<TextField label="Email" value="" error="Enter your email." />);
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
            'Enter your email.',
        );
    });
});
