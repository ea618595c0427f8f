import { HelpScreen } from '@/screens/HelpScreen';
import { CheckInDetailScreen } from '@/screens/member/CheckInDetailScreen';
import { CheckInFormScreen } from '@/screens/member/CheckInFormScreen';
import { SobrietyFormScreen } from '@/screens/member/SobrietyFormScreen';
import { SobrietyScreen } from '@/screens/member/SobrietyScreen';
import { FORM_SCREEN_OPTIONS, Stack, type FeatureScreens } from '../stack';

const helpScreen = <Stack.Screen name="Help" component={HelpScreen} />;

export const checkInScreens: FeatureScreens = {
    signedOut: helpScreen,
    signedIn: helpScreen,
    member: (
        <>
            <Stack.Screen
                name="CheckInForm"
                component={CheckInFormScreen}
                options={FORM_SCREEN_OPTIONS}
            />
            <Stack.Screen name="CheckInDetail" component={CheckInDetailScreen} />
            <Stack.Screen name="Sobriety" component={SobrietyScreen} />
            <Stack.Screen
                name="SobrietyForm"
                component={SobrietyFormScreen}
                options={FORM_SCREEN_OPTIONS}
            />
        </>
    ),
};
