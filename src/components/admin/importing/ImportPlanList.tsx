import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { PagedList } from '@/components/ui/PagedList';
import { StatRow } from '@/components/ui/StatRow';
import { Text } from '@/components/ui/Text';
import { getImportGroup, groupImportRows, type ImportGroup } from '@/utils/admin/importText';
import { formatCount } from '@/utils/text';
import { ImportRowItem } from './ImportRowItem';

interface ImportPlanListProps {
    title: string;
    plan: Schemas['ImportPlan'];
    isSent: boolean;
    /** Shown in the summary card. */
    action: ReactNode;
}

export function ImportPlanList({ title, plan, isSent, action }: ImportPlanListProps): ReactElement {
    const { invalid, invite, existing } = useMemo(() => groupImportRows(plan.rows), [plan]);
    const rows = useMemo(() => [...invalid, ...invite, ...existing], [invalid, invite, existing]);
    const { newHouseNames, ignoredColumnNames } = plan;
    const groupTitles: Record<ImportGroup, string> = {
        invalid: 'To fix',
        invite: isSent ? 'Invited' : 'To invite',
        existing: 'Already here',
    };

    return (
        <PagedList
            query={{
                data: plan,
                isError: false,
                isFetching: false,
                refetch: () => Promise.resolve(),
            }}
            subject="this file"
            items={rows}
            getKey={({ rowNumber }) => String(rowNumber)}
            getSectionTitle={(row) => groupTitles[getImportGroup(row)]}
            renderItem={(row) => <ImportRowItem row={row} />}
            empty={null}
            header={
                <>
                    <Card>
                        <Text variant="cardTitle" role="heading" align="center" numberOfLines={2}>
                            {title}
                        </Text>
                        <StatRow
                            stats={[
                                {
                                    label: groupTitles.invite,
                                    value: String(invite.length),
                                    color: isSent ? 'success' : undefined,
                                },
                                { label: groupTitles.existing, value: String(existing.length) },
                                {
                                    label: groupTitles.invalid,
                                    value: String(invalid.length),
                                    color: invalid.length > 0 ? 'error' : undefined,
                                },
                            ]}
                        />
                        {action}
                    </Card>
                    {newHouseNames.length > 0 && (
                        <Banner
                            icon="home-outline"
                            title={`${formatCount(newHouseNames.length, 'house')} ${isSent ? 'added' : 'will be added'}`}
                            message={newHouseNames.join(', ')}
                        />
                    )}
                    {invalid.length > 0 && (
                        <Footnote
                            icon="information-circle-outline"
                            text="Rows to fix are left out. Correct them and import the file again: no one is invited twice."
                        />
                    )}
                    {ignoredColumnNames.length > 0 && (
                        <Footnote
                            icon="eye-off-outline"
                            text={`Columns we don’t use: ${ignoredColumnNames.join(', ')}.`}
                        />
                    )}
                </>
            }
        />
    );
}
