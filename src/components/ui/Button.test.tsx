import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

describe('Button', () => {
    it('calls onPress without the press event', () => {
        const onPress = jest.fn();
        render(<Button label="Save" onPress={onPress} />);
        fireEvent.press(screen.getByRole('button', { name: 'Save' }), { nativeEvent: {} });
        expect(onPress).toHaveBeenCalledWith();
    });

    it('is disabled while loading', () => {
        render(<Button label="Save" onPress={jest.fn()} isLoading />);
        expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    });
});
