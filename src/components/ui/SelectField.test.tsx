import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { SelectField } from './SelectField';

const OPTIONS = Array.from({ length: 70 }, (_, index) => ({
    value: index,
    label: `House ${index}`,
}));

function openOptions(onChange = jest.fn()): void {
    renderWithProviders(
        <SelectField label="House" options={OPTIONS} value={0} onChange={onChange} />,
    );
    fireEvent.press(screen.getByRole('button', { name: 'House, House 0' }));
}

describe('SelectField', () => {
    it('reports the selected value', () => {
        const onChange = jest.fn();
        openOptions(onChange);
        fireEvent.press(screen.getByLabelText('House 2'));
        expect(onChange).toHaveBeenCalledWith(2);
    });

    it('closes after a selection', () => {
        openOptions();
        fireEvent.press(screen.getByLabelText('House 2'));
        expect(screen.queryByLabelText('House 2')).toBeNull();
    });

    it('finds an option beyond the rendered ones by search', () => {
        openOptions();
        fireEvent.changeText(screen.getByLabelText('Search'), 'house 69');
        expect(screen.getByRole('radio', { name: 'House 69' })).toBeOnTheScreen();
    });
});
