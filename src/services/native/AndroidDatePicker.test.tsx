import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function createPicker(onChange = jest.fn()) {
    return (
        <AndroidDatePicker
            mode="date"
            value="2027-03-14"
            accessibilityLabel="Start date"
            onChange={onChange}
            onClose={jest.fn()}
        />
    );
}

beforeEach(() => openDialog.mockClear());

it('opens the dialog once across renders', () => {
    render(createPicker()).rerender(createPicker());
    expect(openDialog).toHaveBeenCalledTimes(1);
});

it('reports the calendar day of a late-evening selection', () => {
    const onChange = jest.fn();
    render(createPicker(onChange));
    openDialog.mock.lastCall?.[0].onValueChange?.(
        { nativeEvent: { timestamp: 0, utcOffset: 0 } },
        new Date(2027, 2, 14, 22, 15),
    );
    expect(onChange).toHaveBeenCalledWith('2027-03-14');
});
