import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { StatRow } from '@/components/ui/StatRow';
import { useToday } from '@/hooks/useToday';
import { MISSING_VALUE } from '@/utils/text';

interface RosterTotalsProps {
    /** Undefined until the roster has loaded. */
    totals: Schemas['RosterTotals'] | undefined;
}

export function RosterTotals({ totals }: RosterTotalsProps): ReactElement {
    const today = useToday();
    const isCurrent = totals !== undefined && totals.localDate >= today;
    return (
        <Card>
            <StatRow
                stats={[
                    {
                        label: 'Checked in today',
                        value: isCurrent
                            ? `${totals.checkedInCount} of ${totals.memberCount}`
                            : MISSING_VALUE,
                    },
                    {
                        label: totals?.needsSupportCount === 1 ? 'Needs support' : 'Need support',
                        value: totals ? `${totals.needsSupportCount}` : MISSING_VALUE,
                        color: totals?.needsSupportCount ? 'error' : 'primary',
                    },
                ]}
            />
        </Card>
    );
}
