import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SyncStatus } from './SyncStatus';

beforeEach(() => jest.clearAllMocks());

describe('SyncStatus', () => {
    it('announces a change of state', () => {
        render(<SyncStatus state="pending" />);
        screen.rerender(<SyncStatus state="synced" />);
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Synced');
    });

    it('does not announce its initial state', () => {
        render(<SyncStatus state="pending" />);
        expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
    });

    it('offers Retry for a failed write', () => {
        const onRetry = jest.fn();
        render(<SyncStatus state="failed" onRetry={onRetry} />);
        fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
        expect(onRetry).toHaveBeenCalledTimes(1);
    });
});
