import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { StackFrame } from '@/components/layout/StackFrame';
import { AccessRecordRow } from '@/components/privacy/AccessRecordRow';
import { DataViewerSection } from '@/components/privacy/DataViewerSection';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { PagedList } from '@/components/ui/PagedList';
import { useAccessRecords, useDataViewers } from '@/hooks/queries/useDataAccess';
import { useNow } from '@/hooks/useNow';
import { getListItems } from '@/query/pagedList';
import { formatRelativeDay } from '@/utils/dateFormat';
import { serializeLocalDate } from '@/utils/localDates';

export function DataAccessScreen(): ReactElement {
    const viewerQuery = useDataViewers();
    const recordQuery = useAccessRecords();
    const viewers = viewerQuery.data?.items;
    const records = viewers ? getListItems(recordQuery.data) : [];
    // The rows show the phone's time, so the sections are the phone's days.
    const today = serializeLocalDate(new Date(useNow()));

    // One skeleton, one error and one Retry for both queries.
    const query = {
        ...recordQuery,
        data: viewers && recordQuery.data,
        isError: viewerQuery.isError || recordQuery.isError,
        isFetching: viewerQuery.isFetching || recordQuery.isFetching,
        refetch: () => Promise.all([viewerQuery.refetch(), recordQuery.refetch()]),
    };

    function getSectionTitle({ createdAt }: Schemas['AccessRecord']): string {
        return `Viewed ${formatRelativeDay(serializeLocalDate(new Date(createdAt)), today)}`;
    }

    return (
        <StackFrame title="Who can see my data">
            <PagedList
                query={query}
                subject="who can see your data"
                items={records}
                getKey={({ id }) => id}
                getSectionTitle={getSectionTitle}
                renderItem={(record) => <AccessRecordRow record={record} />}
                header={viewers && <DataViewerSection viewers={viewers} />}
                footer={
                    records.length > 0 && (
                        <Footnote
                            icon="time-outline"
                            text="Repeat views by the same person within an hour show once."
                        />
                    )
                }
                empty={
                    <EmptyState
                        isCompact
                        icon="eye-off-outline"
                        title="No views yet"
                        message="When someone opens your check-ins, goals, plan, place or messages, you’ll see it here."
                    />
                }
            />
        </StackFrame>
    );
}
