import type { ReactElement } from 'react';
import { Footnote } from '@/components/ui/Footnote';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { ERASED_STAFF_NAME } from '@/utils/names';
import { ExportRow } from './ExportRow';

/** What a deletion removes for the signed-in user's role, and the export. */
export function DeletionSummary(): ReactElement {
    const { role } = useCurrentUser().user;
    return (
        <>
            <RowGroup>
                <Row
                    icon="trash-outline"
                    title="What’s deleted"
                    subtitle={
                        role === 'member'
                            ? 'Your account, check-ins, sober days, goals, journal, gratitude list, plan, places and messages.'
                            : `Your account, name and email. Your comments and messages stay with your members, from “${ERASED_STAFF_NAME}”.`
                    }
                />
                <ExportRow subtitle="Keep a copy before it’s gone" />
            </RowGroup>
            {role === 'admin' && (
                <Footnote
                    icon="information-circle-outline"
                    text="Your account is deleted only while your program has another administrator."
                />
            )}
        </>
    );
}
