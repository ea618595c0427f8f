import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { useToast } from '@/components/ui/useToast';
import { useServices } from '@/services/ServicesContext';

/** The byte-order mark makes Excel open the file as UTF-8, and save it that way again. */
const TEMPLATE_FILE = {
    fileName: 'handrail-people.csv',
    mimeType: 'text/csv',
    content: '\ufeffName,Email,Role,House,Coach email\r\n',
};

export function ImportInstructions(): ReactElement {
    const { files } = useServices();
    const showToast = useToast();

    function shareTemplate(): void {
        files.shareFile(TEMPLATE_FILE).catch(() => showToast('We couldn’t share the template'));
    }

    return (
        <>
            <EmptyState
                isCompact
                icon="document-text"
                title="Invite everyone at once"
                message="Save your spreadsheet as a CSV file, with up to 2,000 people. You check the list before anything is sent."
            />
            <SectionCaption
                title="Column headings"
                action={{ label: 'Get a template', onPress: shareTemplate }}
            />
            <RowGroup>
                <Row title="Email" subtitle="The only column you need" />
                <Row title="Name" subtitle="Or First name and Last name" />
                <Row
                    title="Role"
                    subtitle="Member (if empty), coach, house manager or administrator"
                />
                <Row title="House" subtitle="We add any house that is new" />
                <Row title="Coach email" subtitle="The coach can be in the same file" />
            </RowGroup>
        </>
    );
}
