import { useNavigation } from '@react-navigation/native';
import { useToast } from '@/components/ui/useToast';
import { useServices } from '@/services/ServicesContext';

/** Returns a function that confirms a save with `message`, and closes the form's screen. */
export function useFinishEditing(): (message: string) => void {
    const navigation = useNavigation();
    const showToast = useToast();
    const { haptics } = useServices();
    return (message) => {
        haptics.playSuccess();
        showToast(message);
        // The user can have left the form while its request was in flight.
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    };
}
