import { getNotificationAction } from './getNotificationAction';

const subject = { memberId: 'member-1', subjectId: 'subject-1' };

it.each([
    ['comment', 'CheckInDetail', { checkInId: 'subject-1' }],
    ['goal_assigned', 'Goals', undefined],
    ['missed_checkin', 'MemberTabs', { screen: 'Home' }],
    ['message', 'MemberTabs', { screen: 'Messages' }],
] as const)("opens a member's %s in %s", (kind, name, params) => {
    expect(getNotificationAction({ ...subject, kind }, true).payload).toMatchObject({
        name,
        params,
    });
});

it.each([
    ['support_alert', 'StaffTabs', { screen: 'Alerts' }],
    ['missed_checkin', 'StaffTabs', { screen: 'Alerts' }],
    ['message', 'Conversation', { memberId: 'member-1' }],
    ['goal_completed', 'MemberDetail', { memberId: 'member-1', tab: 'goals' }],
] as const)("opens a staff member's %s in %s", (kind, name, params) => {
    expect(getNotificationAction({ ...subject, kind }, false).payload).toMatchObject({
        name,
        params,
    });
});
