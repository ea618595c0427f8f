import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Row } from '@/components/ui/Row';
import { useExportData } from '@/hooks/mutations/useExportData';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { getErrorMessage } from '@/utils/errorMessages';

const MEMBER_MESSAGE =
    'You’ll get one text file with your check-ins, goals, messages and journal. Anyone who has the file can read it, so keep it somewhere private.';
const STAFF_MESSAGE =
    'You’ll get one text file with your account details and settings. It holds nothing about your members.';
const UNSENT_MESSAGE = 'Changes that haven’t synced yet won’t be in it.';

interface ExportRowProps {
    subtitle?: string;
}

export function ExportRow({ subtitle }: ExportRowProps): ReactElement {
    const message = useCurrentUser().user.role === 'member' ? MEMBER_MESSAGE : STAFF_MESSAGE;
    const hasUnsentWrites = useOutboxEntries().length > 0;
    const exportData = useExportData();
    const [isDialogVisible, setIsDialogVisible] = useState(false);

    function closeDialog(): void {
        setIsDialogVisible(false);
        exportData.reset();
    }

    return (
        <>
            <Row
                icon="download-outline"
                title="Export my data"
                subtitle={subtitle}
                onPress={() => setIsDialogVisible(true)}
            />
            <ConfirmDialog
                isVisible={isDialogVisible}
                title="Export your data?"
                message={hasUnsentWrites ? `${message} ${UNSENT_MESSAGE}` : message}
                confirmLabel={exportData.isError ? 'Retry' : 'Export'}
                isLoading={exportData.isPending}
                errorMessage={exportData.error ? getErrorMessage(exportData.error) : undefined}
                onConfirm={() => exportData.mutate(undefined, { onSuccess: closeDialog })}
                onCancel={closeDialog}
            />
        </>
    );
}
