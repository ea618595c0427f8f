import { useState, type ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Footnote } from '@/components/ui/Footnote';
import { Sheet } from '@/components/ui/Sheet';
import { useDeleteHouse, useRenameHouse } from '@/hooks/mutations/useHouseMutations';
import { getAdminErrorMessage } from '@/utils/admin/adminErrors';
import { requiredNameSchema } from '@/utils/admin/settings';
import { SingleFieldForm } from '../SingleFieldForm';

interface HouseSheetProps {
    house: Schemas['House'];
    onClose: () => void;
}

export function HouseSheet({ house, onClose }: HouseSheetProps): ReactElement {
    const renameHouse = useRenameHouse(house.id);
    const deleteHouse = useDeleteHouse(house.id);
    const [isRemoving, setIsRemoving] = useState(false);

    async function saveName(name: string): Promise<void> {
        await renameHouse.mutateAsync(name);
        onClose();
    }

    return (
        <>
            <Sheet isVisible={!isRemoving} title="Edit house" onClose={onClose}>
                <SingleFieldForm
                    draftKey={`house.${house.id}`}
                    label="House name"
                    initialText={house.name}
                    schema={requiredNameSchema}
                    onSubmit={saveName}
                />
                {house.memberCount + house.staffCount === 0 ? (
                    <Button
                        label="Remove house"
                        variant="destructive"
                        onPress={() => setIsRemoving(true)}
                    />
                ) : (
                    <Footnote
                        icon="information-circle-outline"
                        text="To remove this house, first move its members and staff in People."
                    />
                )}
            </Sheet>
            <ConfirmDialog
                isVisible={isRemoving}
                title={`Remove ${house.name}?`}
                message="Reports will list its deactivated members under “No house”."
                confirmLabel="Remove"
                isDestructive
                isLoading={deleteHouse.isPending}
                errorMessage={getAdminErrorMessage(deleteHouse.error)}
                onConfirm={() => deleteHouse.mutate(undefined, { onSuccess: onClose })}
                onCancel={onClose}
            />
        </>
    );
}
