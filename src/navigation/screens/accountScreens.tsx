import { AccountScreen } from '@/screens/account/AccountScreen';
import { ChangeEmailScreen } from '@/screens/account/ChangeEmailScreen';
import { ChangePasswordScreen } from '@/screens/account/ChangePasswordScreen';
import { EditNameScreen } from '@/screens/account/EditNameScreen';
import { AcceptInviteScreen } from '@/screens/auth/AcceptInviteScreen';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { InviteLinkScreen } from '@/screens/auth/InviteLinkScreen';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { Stack, type FeatureScreens } from '../stack';

export const accountScreens: FeatureScreens = {
    signedOut: (
        <>
            <Stack.Screen name="InviteLink" component={InviteLinkScreen} />
            <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </>
    ),
    signedIn: (
        <>
            <Stack.Screen name="Account" component={AccountScreen} />
            <Stack.Screen name="EditName" component={EditNameScreen} />
            <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
            <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        </>
    ),
};
