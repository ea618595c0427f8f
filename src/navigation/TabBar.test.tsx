import { fireEvent, screen } from '@testing-library/react-native';
import { renderSignedIn } from '../../test/support/renderSignedIn';
import { MemberNavigator } from './MemberNavigator';
import { StaffNavigator } from './StaffNavigator';

describe('TabBar', () => {
    it('selects the pressed tab', async () => {
        await renderSignedIn(<MemberNavigator />);
        fireEvent.press(await screen.findByRole('tab', { name: 'Journal' }));
        expect(
            await screen.findByRole('tab', { name: 'Journal', selected: true }),
        ).toBeOnTheScreen();
    });

    it('shows People to an administrator', async () => {
        await renderSignedIn(<StaffNavigator />, { user: { role: 'admin' } });
        expect(await screen.findByRole('tab', { name: 'People' })).toBeOnTheScreen();
    });

    it('hides People from a coach', async () => {
        await renderSignedIn(<StaffNavigator />, { user: { role: 'coach' } });
        await screen.findByRole('tab', { name: 'Roster' });
        expect(screen.queryByRole('tab', { name: 'People' })).toBeNull();
    });
});
