import type { ReactElement } from 'react';
import { isTransientError } from '@/api/errors';
import { ImportInstructions } from '@/components/admin/importing/ImportInstructions';
import { ImportReview } from '@/components/admin/importing/ImportReview';
import { FormFrame } from '@/components/layout/FormFrame';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { useToast } from '@/components/ui/useToast';
import { usePreviewImport } from '@/hooks/mutations/usePeopleImport';
import { useServices } from '@/services/ServicesContext';
import { getImportErrorMessage } from '@/utils/admin/importText';

/** Android file providers label CSV files with many types, and any other file gets an explanation. */
const ANY_MIME_TYPE = ['*/*'];

export function ImportPeopleScreen(): ReactElement {
    const { files } = useServices();
    const showToast = useToast();
    const preview = usePreviewImport();

    function chooseFile(): void {
        files.pickFile(ANY_MIME_TYPE).then(
            (file) => file && preview.mutate(file),
            () => showToast('We couldn’t open that file'),
        );
    }

    if (preview.isSuccess) {
        return <ImportReview preview={preview.data} onChooseFile={chooseFile} />;
    }
    return (
        <FormFrame
            // A new key scrolls back to the top, where the error is.
            key={String(preview.isError)}
            title="Import people"
            footer={
                <Button
                    label="Choose a file"
                    icon="folder-open-outline"
                    isLoading={preview.isPending}
                    onPress={chooseFile}
                />
            }
        >
            {preview.isError ? (
                <InlineError
                    message={getImportErrorMessage(preview.error)}
                    onRetry={
                        isTransientError(preview.error)
                            ? () => preview.mutate(preview.variables)
                            : undefined
                    }
                />
            ) : null}
            <ImportInstructions />
        </FormFrame>
    );
}
