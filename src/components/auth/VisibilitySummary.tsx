import type { ReactElement } from 'react';
import type { User } from '@/api/types';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

interface VisibilitySummaryProps {
    role: User['role'];
}

const MEMBER_TEXT = {
    sharedTitle: 'Your care team can see',
    shared: 'Your check-ins, start date, goals, plan and messages, and a place while you share it.',
    privateTitle: 'Only you can see',
    private: 'Your journal and your gratitude list.',
};

const STAFF_TEXT = {
    sharedTitle: 'You can see',
    shared: 'Your members’ check-ins, goals, plans, messages and shared places. They can see when you look.',
    privateTitle: 'Staff never see',
    private: 'A member’s journal or gratitude list.',
};

const ICON_SIZE = 36;

export function VisibilitySummary({ role }: VisibilitySummaryProps): ReactElement {
    const text = role === 'member' ? MEMBER_TEXT : STAFF_TEXT;
    return (
        <RowGroup>
            <Row
                leading={<IconCircle icon="eye-outline" size={ICON_SIZE} />}
                title={text.sharedTitle}
                subtitle={text.shared}
            />
            <Row
                leading={<IconCircle icon="lock-closed-outline" tone="success" size={ICON_SIZE} />}
                title={text.privateTitle}
                subtitle={text.private}
            />
            <Row
                leading={<IconCircle icon="medkit-outline" tone="notice" size={ICON_SIZE} />}
                title="Not medical care"
                subtitle="Handrail does not diagnose or treat, and no one watches it around the clock."
            />
        </RowGroup>
    );
}
