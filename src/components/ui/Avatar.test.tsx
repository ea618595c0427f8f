import { render, screen } from '@testing-library/react-native';
import { Avatar } from './Avatar';

it.each([
    ['Jordan Reyes', 'JR'],
    ['maría de la Cruz', 'MC'],
    ['Émile', 'É'],
    ['🙂 Sam (Oak)', 'SO'],
    ['  ', '?'],
])('Avatar abbreviates "%s" as %s', (name, initials) => {
    render(<Avatar name={name} />);
    expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
});
