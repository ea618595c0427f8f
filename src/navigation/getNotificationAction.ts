import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { Schemas } from '@/api/types';
import type { StackParamList } from './types';

type Subject = Pick<Schemas['Notification'], 'kind' | 'memberId' | 'subjectId'>;

function createAction<Name extends keyof StackParamList>(
    name: Name,
    params?: StackParamList[Name],
): NavigationAction {
    // Without pop, a second copy of the tabs would be pushed over the stack.
    return CommonActions.navigate(name, params, {
        pop: name === 'MemberTabs' || name === 'StaffTabs',
    });
}

function getMemberAction({ kind, subjectId }: Subject): NavigationAction {
    if (kind === 'comment' && subjectId !== null) {
        return createAction('CheckInDetail', { checkInId: subjectId });
    }
    if (kind === 'goal_assigned' || kind === 'goal_completed') {
        return createAction('Goals');
    }
    return createAction('MemberTabs', { screen: kind === 'message' ? 'Messages' : 'Home' });
}

function getStaffAction({ kind, memberId }: Subject): NavigationAction {
    if (kind === 'support_alert' || kind === 'missed_checkin' || memberId === null) {
        return createAction('StaffTabs', { screen: 'Alerts' });
    }
    if (kind === 'message') {
        return createAction('Conversation', { memberId });
    }
    return createAction('MemberDetail', {
        memberId,
        tab: kind === 'comment' ? 'checkIns' : 'goals',
    });
}

/** The navigation action that opens the subject of a notification. */
export function getNotificationAction(subject: Subject, isMember: boolean): NavigationAction {
    return isMember ? getMemberAction(subject) : getStaffAction(subject);
}
