import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { WelcomeFrame } from '@/components/auth/WelcomeFrame';
import { HelpContent } from '@/components/help/HelpContent';
import { LinkButton } from '@/components/ui/LinkButton';
import { Sheet } from '@/components/ui/Sheet';
import { useBiometricMethod } from '@/hooks/useBiometricMethod';
import { BiometricUnlock } from './BiometricUnlock';
import { PasswordUnlock } from './PasswordUnlock';

/** Shows no name and no program, because whoever holds the phone can see it. */
export function LockScreen(): ReactElement {
    const method = useBiometricMethod();
    const [isPasswordChosen, setIsPasswordChosen] = useState(false);
    const [isHelpVisible, setIsHelpVisible] = useState(false);

    useEffect(() => {
        // A focused field of the hidden screen would still receive keystrokes.
        Keyboard.dismiss();
        if (Platform.OS !== 'android') {
            return undefined;
        }
        // Otherwise the back button would close the hidden screens, with what was typed in them.
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            BackHandler.exitApp();
            return true;
        });
        return () => subscription.remove();
    }, []);

    function openHelp(): void {
        Keyboard.dismiss();
        setIsHelpVisible(true);
    }

    return (
        <WelcomeFrame message="Locked to keep your information private." onGetHelp={openHelp}>
            {(method === null || isPasswordChosen) && <PasswordUnlock />}
            {method && isPasswordChosen && (
                <LinkButton
                    icon={method.icon}
                    label={`Use ${method.name}`}
                    onPress={() => setIsPasswordChosen(false)}
                />
            )}
            {method && !isPasswordChosen && (
                <BiometricUnlock method={method} onUsePassword={() => setIsPasswordChosen(true)} />
            )}
            <Sheet
                isVisible={isHelpVisible}
                title="Get help now"
                onClose={() => setIsHelpVisible(false)}
            >
                <HelpContent hasPrivateContent={false} />
            </Sheet>
        </WelcomeFrame>
    );
}
