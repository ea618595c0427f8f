import type { ReactElement } from 'react';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

const FACTS = [
    {
        icon: 'people-outline',
        title: 'Your care team sees where you are',
        subtitle: 'Your coach, house manager and the program’s administrators. No other members.',
    },
    {
        icon: 'phone-portrait-outline',
        title: 'Only while the app is open',
        subtitle: 'It updates every 5 minutes, never in the background.',
    },
    {
        icon: 'exit-outline',
        title: 'Check out at any time',
        subtitle: 'Your location is then erased, as it is after 30 minutes without an update.',
    },
] as const;

export function PlaceSharingFacts(): ReactElement {
    return (
        <RowGroup>
            {FACTS.map(({ icon, title, subtitle }) => (
                <Row
                    key={title}
                    title={title}
                    subtitle={subtitle}
                    leading={<IconCircle icon={icon} tone="notice" />}
                />
            ))}
        </RowGroup>
    );
}
