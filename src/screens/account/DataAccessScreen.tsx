import type { ReactElement } from 'react';
import { StackFrame } from '@/components/layout/StackFrame';
import { AccessRecordRow } from '@/components/privacy/AccessRecordRow';
import { DataViewerSection } from '@/components/privacy/DataViewerSection';
import { Footnote } from '@/components/ui/Footnote';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { useAccessRecords, useDataViewers } from '@/hooks/queries/useDataAccess';
import { useNow } from '@/hooks/useNow';
import { getListItems } from '@/query/pagedList';

export function DataAccessScreen(): ReactElement {
    const viewerQuery = useDataViewers();
    const recordQuery = useAccessRecords();
    const viewers = viewerQuery.data?.items;
    const records = viewers ? getListItems(recordQuery.data) : [];
    const now = useNow();

    // One skeleton, one error and one Retry for both queries.
    const query = {
        ...recordQuery,
        data: viewers && recordQuery.data,
        isError: viewerQuery.isError || recordQuery.isError,
        isFetching: viewerQuery.isFetching || recordQuery.isFetching,
        refetch: () => Promise.all([viewerQuery.refetch(), recordQuery.refetch()]),
    };

    return (
        <StackFrame title="Who can see my data">
            <PagedList
                query={query}
                subject="who can see your data"
                items={records}
                getKey={({ id }) => id}
                renderItem={(record) => <AccessRecordRow record={record} now={now} />}
                header={
                    query.data &&
                    viewers && (
                        <>
                            <DataViewerSection viewers={viewers} />
                            <SectionCaption title="Recent views" />
                        </>
                    )
                }
                footer={
                    records.length > 0 && (
                        <Footnote
                            icon="time-outline"
                            text="Repeat views by the same person within an hour show once."
                        />
                    )
                }
                empty={
                    <RowGroup>
                        <Row
                            icon="eye-off-outline"
                            title="No views yet."
                            subtitle="When someone opens your check-ins, goals, plan, place or messages, you’ll see it here."
                        />
                    </RowGroup>
                }
            />
        </StackFrame>
    );
}
