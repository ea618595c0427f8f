import { useState, type ReactElement } from 'react';
import { RestartConfirmation } from '@/components/sobriety/RestartConfirmation';
import { SobrietyForm } from '@/components/sobriety/SobrietyForm';
import { useToast } from '@/components/ui/useToast';
import type { StackScreenProps } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';

export function SobrietyFormScreen({
    navigation,
    route,
}: StackScreenProps<'SobrietyForm'>): ReactElement {
    const { haptics } = useServices();
    const showToast = useToast();
    const [endedDayCount, setEndedDayCount] = useState<number | null>(null);
    const { mode } = route.params;

    function closeForm(): void {
        haptics.playSuccess();
        showToast('Date saved');
        navigation.goBack();
    }

    if (endedDayCount !== null) {
        return <RestartConfirmation dayCount={endedDayCount} />;
    }
    return <SobrietyForm mode={mode} onSaved={mode === 'restart' ? setEndedDayCount : closeForm} />;
}
