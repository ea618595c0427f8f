import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionBar } from '@/components/layout/ActionBar';
import { StackFrame } from '@/components/layout/StackFrame';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useSendImport, type ImportPreview } from '@/hooks/mutations/usePeopleImport';
import { useServices } from '@/services/ServicesContext';
import { groupImportRows } from '@/utils/admin/importText';
import { formatCount } from '@/utils/text';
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
    const isSent = sendImport.isSuccess;
    const title = isSent && inviteCount > 0 ? `We’re emailing ${invitesText}` : preview.fileName;
    useAnnouncement(isSent ? `Import finished. ${title}` : null);

    function sendInvites(): void {
        sendImport.mutate(preview, { onSuccess: () => haptics.playSuccess() });
    }

    return (
        <StackFrame title={isSent ? 'Import finished' : 'Check the list'}>
            <ImportPlanList
                title={title}
                plan={plan}
                isSent={isSent}
                action={
                    <Button
                        label="Choose another file"
                        variant="secondary"
                        size="compact"
                        isDisabled={sendImport.isPending}
                        onPress={onChooseFile}
                    />
                }
            />
            <ActionBar>
                <MutationError mutation={sendImport} />
                {isSent || inviteCount === 0 ? (
                    <Button label="Done" onPress={() => navigation.goBack()} />
                ) : (
                    <Button
                        label={`Send ${invitesText}`}
                        isLoading={sendImport.isPending}
                        onPress={sendInvites}
                    />
                )}
            </ActionBar>
        </StackFrame>
    );
}
