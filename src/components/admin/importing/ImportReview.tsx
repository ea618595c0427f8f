import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StackFrame } from '@/components/layout/StackFrame';
import { Button } from '@/components/ui/Button';
import { useSendImport, type ImportPreview } from '@/hooks/mutations/usePeopleImport';
import { useServices } from '@/services/ServicesContext';
import { groupImportRows } from '@/utils/admin/importText';
import { formatCount } from '@/utils/text';
import { ButtonPair } from '../ButtonPair';
import { MutationError } from '../MutationError';
import { ImportPlanList } from './ImportPlanList';

interface ImportReviewProps {
    preview: ImportPreview;
    onChooseFile: () => void;
}

export function ImportReview({ preview, onChooseFile }: ImportReviewProps): ReactElement {
    const navigation = useNavigation();
    const { haptics } = useServices();
    const sendImport = useSendImport();
    const plan = sendImport.data ?? preview.plan;
    const inviteCount = groupImportRows(plan.rows).invite.length;
    const invitesText = formatCount(inviteCount, 'invite');
    const chooseFileButton = {
        label: 'Choose another file',
        isDisabled: sendImport.isPending,
        onPress: onChooseFile,
    };

    function renderActions(): ReactElement {
        if (sendImport.isSuccess) {
            return (
                <ButtonPair
                    primary={{ label: 'Done', onPress: () => navigation.goBack() }}
                    secondary={chooseFileButton}
                />
            );
        }
        if (inviteCount === 0) {
            return <Button {...chooseFileButton} variant="secondary" size="compact" />;
        }
        return (
            <>
                <MutationError mutation={sendImport} />
                <ButtonPair
                    primary={{
                        label: `Send ${invitesText}`,
                        isLoading: sendImport.isPending,
                        onPress: () =>
                            sendImport.mutate(preview, { onSuccess: () => haptics.playSuccess() }),
                    }}
                    secondary={chooseFileButton}
                />
            </>
        );
    }

    return (
        <StackFrame title={sendImport.isSuccess ? 'Import finished' : 'Check the list'}>
            <ImportPlanList
                title={
                    sendImport.isSuccess && inviteCount > 0
                        ? `We’re emailing ${invitesText}`
                        : preview.fileName
                }
                plan={plan}
                isSent={sendImport.isSuccess}
                actions={renderActions()}
            />
        </StackFrame>
    );
}
