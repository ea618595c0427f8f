import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useUpdateOrganization } from '@/hooks/mutations/useUpdateOrganization';
import { useTimezones } from '@/hooks/queries/useTimezones';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { getAdminErrorMessage } from '@/utils/admin/adminErrors';
import { createTimezoneOptions, getTimezoneCity } from '@/utils/admin/settings';
import { SelectRow } from '../SelectRow';

export function TimezoneRow(): ReactElement {
    const { timezone } = useCurrentUser().organization;
    const timezones = useTimezones();
    const update = useUpdateOrganization();
    const [newTimezone, setNewTimezone] = useState<string | null>(null);

    function closeDialog(): void {
        setNewTimezone(null);
        update.reset();
    }

    return (
        <>
            <SelectRow
                icon="globe-outline"
                title="Time zone"
                value={getTimezoneCity(timezone)}
                query={timezones}
                options={createTimezoneOptions(timezones.data ?? [], timezone)}
                selectedValue={timezone}
                onSelect={setNewTimezone}
            />
            {newTimezone && (
                <ConfirmDialog
                    isVisible
                    title={`Switch to ${getTimezoneCity(newTimezone)} time?`}
                    message="Each day’s check-in will be due at midnight there. No one misses a check-in because of the change."
                    confirmLabel="Change time zone"
                    isLoading={update.isPending}
                    errorMessage={getAdminErrorMessage(update.error)}
                    onConfirm={() =>
                        update.mutate({ timezone: newTimezone }, { onSuccess: closeDialog })
                    }
                    onCancel={closeDialog}
                />
            )}
        </>
    );
}
