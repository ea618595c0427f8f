import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

afterEach(() => jest.restoreAllMocks());

it('ErrorBoundary renders its children again on "Try again"', () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    let shouldThrow = true;
    function Content(): ReactElement {
        if (shouldThrow) {
            throw new Error('Content failed to render.');
        }
        return <Text>Home</Text>;
    }
    render(
        <ErrorBoundary>
            <Content />
        </ErrorBoundary>,
    );

    shouldThrow = false;
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Home')).toBeOnTheScreen();
});
