import { useState, type ComponentProps, type ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { OptionList } from '@/components/ui/OptionList';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import { useUpdatePerson } from '@/hooks/mutations/usePersonMutations';
import { useCoaches } from '@/hooks/queries/usePeople';
import { getAdminErrorMessage } from '@/utils/admin/adminErrors';
import { createCoachOptions, isHandoverRequired } from '@/utils/admin/people';
import { formatCount } from '@/utils/text';

interface PersonChangeDialogProps extends Pick<
    ComponentProps<typeof ConfirmDialog>,
    'title' | 'message' | 'confirmLabel' | 'isDestructive'
> {
    person: Schemas['Person'];
    changes: Schemas['PersonChanges'];
    onClose: () => void;
}

/** Confirms `changes`, and asks who takes over when they end the person's coaching. */
export function PersonChangeDialog({
    person,
    changes,
    onClose,
    ...dialogProps
}: PersonChangeDialogProps): ReactElement {
    const coaches = useCoaches();
    const update = useUpdatePerson(person.id);
    const [successorCoachId, setSuccessorCoachId] = useState<string | null>();
    const [hasTriedToConfirm, setHasTriedToConfirm] = useState(false);
    const needsSuccessor = isHandoverRequired(person, changes);
    const isSuccessorMissing = needsSuccessor && successorCoachId === undefined;
    const question = `Who takes their ${formatCount(person.coachedMemberCount, 'member')}?`;

    function confirmChanges(): void {
        setHasTriedToConfirm(true);
        if (!isSuccessorMissing) {
            update.mutate({ ...changes, successorCoachId }, { onSuccess: onClose });
        }
    }

    return (
        <ConfirmDialog
            {...dialogProps}
            isVisible
            isLoading={update.isPending}
            errorMessage={
                hasTriedToConfirm && isSuccessorMissing
                    ? 'Choose who takes over.'
                    : getAdminErrorMessage(update.error)
            }
            onConfirm={confirmChanges}
            onCancel={onClose}
        >
            {needsSuccessor && (
                <>
                    <Text variant="bodyStrong">{question}</Text>
                    <QueryContent query={coaches} subject="your coaches">
                        {(candidates) => (
                            <OptionList
                                label={question}
                                options={createCoachOptions(
                                    candidates.filter(({ id }) => id !== person.id),
                                )}
                                value={successorCoachId}
                                onSelect={setSuccessorCoachId}
                            />
                        )}
                    </QueryContent>
                </>
            )}
        </ConfirmDialog>
    );
}
