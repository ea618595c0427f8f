import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { useOwnDeletion } from '@/hooks/queries/useOwnDeletion';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { DeletionStatusRow } from './DeletionStatusRow';
import { ExportRow } from './ExportRow';

export function PrivacyRows(): ReactElement {
    const navigation = useNavigation();
    const { user } = useCurrentUser();
    const request = useOwnDeletion().data?.request;
    const openDeletion = (): void => navigation.navigate('DataDeletion');
    return (
        <>
            {user.role === 'member' && (
                <Row
                    icon="eye-outline"
                    title="Who can see my data"
                    onPress={() => navigation.navigate('DataAccess')}
                />
            )}
            <ExportRow />
            {request ? (
                <DeletionStatusRow request={request} onPress={openDeletion} />
            ) : (
                <Row icon="trash-outline" title="Request data deletion" onPress={openDeletion} />
            )}
        </>
    );
}
