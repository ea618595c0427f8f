import type { ReactElement } from 'react';
import { MedicalDisclaimer } from '@/components/account/MedicalDisclaimer';
import { OtherDevicesRow } from '@/components/account/OtherDevicesRow';
import { AccountSummary } from '@/components/account/AccountSummary';
import { SignOutRow } from '@/components/account/SignOutRow';
import { StackFrame } from '@/components/layout/StackFrame';
import { LockSwitchRow } from '@/components/lock/LockSwitchRow';
import { NotificationSettingsSection } from '@/components/notifications/NotificationSettingsSection';
import { PrivacyRows } from '@/components/privacy/PrivacyRows';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { StackScreenProps } from '@/navigation/types';

export function AccountScreen({ navigation }: StackScreenProps<'Account'>): ReactElement {
    const { user } = useCurrentUser();
    return (
        <StackFrame title="Account">
            <ScrollContent>
                <AccountSummary />
                <NotificationSettingsSection />
                <SectionCaption title="Privacy" />
                <RowGroup>
                    <LockSwitchRow />
                    <PrivacyRows />
                </RowGroup>
                <SectionCaption title="Your details" />
                <RowGroup>
                    <Row
                        icon="person-outline"
                        title="Name"
                        subtitle={user.displayName}
                        onPress={() => navigation.navigate('EditName')}
                    />
                    <Row
                        icon="mail-outline"
                        title="Email"
                        subtitle={user.email}
                        onPress={() => navigation.navigate('ChangeEmail')}
                    />
                    <Row
                        icon="key-outline"
                        title="Change password"
                        onPress={() => navigation.navigate('ChangePassword')}
                    />
                </RowGroup>
                <RowGroup>
                    <OtherDevicesRow />
                    <SignOutRow />
                </RowGroup>
                <MedicalDisclaimer />
            </ScrollContent>
        </StackFrame>
    );
}
