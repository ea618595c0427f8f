import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

type CheckInKind = 'daily' | 'weekly';

type MemberTabParamList = {
    Home: undefined;
    History: undefined;
    Journal: { segment?: 'entries' | 'gratitude' } | undefined;
    Messages: undefined;
};

type StaffTabParamList = {
    Roster: undefined;
    Alerts: undefined;
    Inbox: undefined;
    People: undefined;
};

export type TabParamList = MemberTabParamList & StaffTabParamList;

type SignedOutParamList = {
    SignIn: undefined;
    InviteLink: undefined;
    AcceptInvite: { token: string };
    ForgotPassword: { email?: string } | undefined;
    ResetPassword: { token: string };
};

type SignedInParamList = {
    Account: undefined;
    EditName: undefined;
    ChangeEmail: undefined;
    ChangePassword: undefined;
    /** With `notificationId`, from a tapped push, the screen goes on to that one's subject. */
    Notifications: { notificationId: string } | undefined;
    GoalForm: { goalId?: string; memberId?: string } | undefined;
    DataDeletion: undefined;
};

type MemberParamList = {
    MemberTabs: NavigatorScreenParams<MemberTabParamList> | undefined;
    CheckInForm: { kind: CheckInKind };
    /** A check-in that has not synced has no `checkInId`, so `kind` and `localDate` identify it. */
    CheckInDetail: { checkInId?: string; kind?: CheckInKind; localDate?: string };
    Sobriety: undefined;
    SobrietyForm: { mode: 'set' | 'correct' | 'restart' };
    Goals: undefined;
    JournalEntryForm: { entryId?: string } | undefined;
    GratitudeForm: { itemId?: string } | undefined;
    Plan: undefined;
    PlanSectionForm: { sectionName: 'triggers' | 'copingSteps' | 'supportContacts' };
    PlaceCheckIn: undefined;
    DataAccess: undefined;
};

type StaffParamList = {
    StaffTabs: NavigatorScreenParams<StaffTabParamList> | undefined;
    MemberDetail: { memberId: string; tab?: 'checkIns' | 'goals' | 'plan' | 'place' };
    Conversation: { memberId: string };
};

type AdminParamList = {
    Person: { userId: string };
    InvitePerson: { role?: 'member' | 'coach' | 'house_manager' | 'admin' } | undefined;
    Houses: undefined;
    ProgramSettings: undefined;
    AuditLog: undefined;
    ImportPeople: undefined;
    Report: undefined;
    DeletionRequests: undefined;
};

export type StackParamList = { Help: undefined } & SignedOutParamList &
    SignedInParamList &
    MemberParamList &
    StaffParamList &
    AdminParamList;

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
    StackParamList,
    Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<
    TabParamList,
    Name
>;

declare global {
    // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this global.
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
        interface RootParamList extends StackParamList {}
    }
}
