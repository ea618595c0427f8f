import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useUpdateOrganization } from '@/hooks/mutations/useUpdateOrganization';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { WEEKDAY_NAMES } from '@/utils/admin/settings';
import { MutationError } from '../MutationError';
import { SelectRow } from '../SelectRow';

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, index) => ({ value: index + 1, label }));

export function CheckInSettings(): ReactElement {
    const { organization } = useCurrentUser();
    const update = useUpdateOrganization();
    const [isDisablingPlace, setIsDisablingPlace] = useState(false);
    // A control shows its new value while that is being saved, and reverts if the save fails.
    const settings = { ...organization, ...(update.isPending && update.variables) };

    function disablePlaceCheckIn(): void {
        setIsDisablingPlace(false);
        update.mutate({ placeCheckinEnabled: false });
    }

    return (
        <>
            <MutationError mutation={update} />
            <RowGroup>
                <SwitchRow
                    title="Weekly check-in"
                    subtitle="Adds the week’s wins and challenges"
                    value={settings.weeklyCheckinEnabled}
                    isDisabled={update.isPending}
                    onChange={(weeklyCheckinEnabled) => update.mutate({ weeklyCheckinEnabled })}
                />
                {settings.weeklyCheckinEnabled && (
                    <SelectRow
                        title="Due day"
                        value={WEEKDAY_NAMES[settings.weeklyDueWeekday - 1]}
                        isDisabled={update.isPending}
                        options={WEEKDAY_OPTIONS}
                        selectedValue={settings.weeklyDueWeekday}
                        onSelect={(weeklyDueWeekday) => update.mutate({ weeklyDueWeekday })}
                    />
                )}
                <SwitchRow
                    title="Place check-in"
                    subtitle="Members can share where they are while the app is open"
                    value={settings.placeCheckinEnabled}
                    isDisabled={update.isPending}
                    onChange={(isEnabled) =>
                        isEnabled
                            ? update.mutate({ placeCheckinEnabled: true })
                            : setIsDisablingPlace(true)
                    }
                />
            </RowGroup>
            <ConfirmDialog
                isVisible={isDisablingPlace}
                title="Turn off place check-in?"
                message="Anyone who is checked in to a place is checked out, and their location is erased."
                confirmLabel="Turn off"
                isDestructive
                onConfirm={disablePlaceCheckIn}
                onCancel={() => setIsDisablingPlace(false)}
            />
        </>
    );
}
