import { screen } from '@testing-library/react-native';
import type { Schemas } from '@/api/types';
import { renderSignedIn } from '../../../test/support/renderSignedIn';
import { MemberPlaceTab } from './MemberPlaceTab';

const activeSession: Schemas['ActivePlaceSession'] = {
    id: 'session-1',
    label: 'Monday meeting',
    note: null,
    lat: 40.7359,
    lng: -73.9911,
    accuracyM: 20,
    startedAt: '2027-01-11T22:30:00.000Z',
    lastFixAt: '2027-01-11T23:20:00.000Z',
    isStartedOnThisDevice: false,
};

function renderTab(sessionOverrides: Partial<Schemas['ActivePlaceSession']> = {}) {
    return renderSignedIn(<MemberPlaceTab memberId="member-1" />, {
        user: { role: 'coach' },
        organization: { placeCheckinEnabled: true },
        responses: {
            'GET /members/member-1/place': {
                activeSession: { ...activeSession, ...sessionOverrides },
                endedSession: null,
            },
        },
    });
}

it.each(['Monday meeting', 'Updated 4 minutes ago', 'Within 20 m', '40.7359° N, 73.9911° W'])(
    'shows "%s" as text beside the map',
    async (text) => {
        await renderTab();
        expect(await screen.findByText(text)).toBeOnTheScreen();
    },
);

it('hides a position that is 30 minutes old, without saying that the member left', async () => {
    await renderTab({ lastFixAt: '2027-01-11T22:54:00.000Z' });
    expect(await screen.findByText(/they may still be there/)).toBeOnTheScreen();
    expect(screen.queryByText('Monday meeting')).toBeNull();
});
