import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MedicalDisclaimer } from '@/components/account/MedicalDisclaimer';
import { SafeAreaFrame } from '@/components/layout/SafeAreaFrame';
import { LinkButton } from '@/components/ui/LinkButton';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { spacing } from '@/theme';
import { BrandHeader } from './BrandHeader';

interface WelcomeFrameProps {
    message: string;
    banner?: ReactNode;
    onGetHelp: () => void;
    children: ReactNode;
}

/** The layout that the sign-in and unlock screens share. */
export function WelcomeFrame({
    message,
    banner,
    onGetHelp,
    children,
}: WelcomeFrameProps): ReactElement {
    return (
        <SafeAreaFrame>
            {banner}
            <ScrollContent>
                <View style={styles.main}>
                    <BrandHeader message={message} />
                    {children}
                </View>
                <View>
                    <LinkButton label="Get help now" onPress={onGetHelp} />
                    <MedicalDisclaimer />
                </View>
            </ScrollContent>
        </SafeAreaFrame>
    );
}

const styles = StyleSheet.create({
    main: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingHorizontal: spacing.sm },
});
