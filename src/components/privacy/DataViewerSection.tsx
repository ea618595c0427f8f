import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Footnote } from '@/components/ui/Footnote';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { ROLE_LABELS } from '@/utils/roles';

interface DataViewerSectionProps {
    viewers: Schemas['DataViewer'][];
}

function describeViewer({ role, isCoach }: Schemas['DataViewer']): string {
    if (isCoach) {
        return role === 'admin' ? 'Your coach and an administrator' : 'Your coach';
    }
    return role === 'house_manager' ? 'Your house manager' : ROLE_LABELS[role];
}

export function DataViewerSection({ viewers }: DataViewerSectionProps): ReactElement {
    return (
        <>
            <Banner
                icon="lock-closed"
                tone="success"
                title="Your journal is private"
                message="Staff never see your journal or your gratitude list, or whether you use them."
            />
            <SectionCaption title="People with access" />
            <RowGroup>
                {viewers.map((viewer) => (
                    <Row
                        key={viewer.id}
                        leading={<Avatar name={viewer.displayName} />}
                        title={viewer.displayName}
                        subtitle={describeViewer(viewer)}
                    />
                ))}
            </RowGroup>
            <Footnote
                icon="eye-outline"
                text="They see your check-ins, sober days, goals, recovery plan and messages, and a place while you share it. Other members see nothing."
            />
        </>
    );
}
