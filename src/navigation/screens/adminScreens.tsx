import { AuditLogScreen } from '@/screens/admin/AuditLogScreen';
import { HousesScreen } from '@/screens/admin/HousesScreen';
import { ImportPeopleScreen } from '@/screens/admin/ImportPeopleScreen';
import { InvitePersonScreen } from '@/screens/admin/InvitePersonScreen';
import { PersonScreen } from '@/screens/admin/PersonScreen';
import { ProgramSettingsScreen } from '@/screens/admin/ProgramSettingsScreen';
import { ReportScreen } from '@/screens/admin/ReportScreen';
import { FORM_SCREEN_OPTIONS, Stack, type FeatureScreens } from '../stack';

export const adminScreens: FeatureScreens = {
    admin: (
        <>
            <Stack.Screen name="Person" component={PersonScreen} />
            <Stack.Screen
                name="InvitePerson"
                component={InvitePersonScreen}
                options={FORM_SCREEN_OPTIONS}
            />
            <Stack.Screen name="ImportPeople" component={ImportPeopleScreen} />
            <Stack.Screen name="Houses" component={HousesScreen} />
            <Stack.Screen name="ProgramSettings" component={ProgramSettingsScreen} />
            <Stack.Screen name="AuditLog" component={AuditLogScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
        </>
    ),
};
