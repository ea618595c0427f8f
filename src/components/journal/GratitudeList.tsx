import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useJournalRecords } from '@/hooks/queries/useJournalRecords';
import { formatRelativeDay } from '@/utils/dateFormat';
import { ComposeCard } from './ComposeCard';
import { GratitudeRow } from './GratitudeRow';
import { PrivateNotice } from './PrivateNotice';
import { useJournalDates } from './useJournalDates';

export function GratitudeList(): ReactElement {
    const navigation = useNavigation();
    const { today, getDate, getMonthTitle } = useJournalDates();
    const { query, records } = useJournalRecords('gratitude');

    return (
        <PagedList
            query={query}
            subject="your gratitude list"
            items={records}
            getKey={({ id }) => id}
            getSectionTitle={getMonthTitle}
            renderItem={(item) => (
                <GratitudeRow item={item} dateText={formatRelativeDay(getDate(item), today)} />
            )}
            header={
                <>
                    <PrivateNotice kind="gratitude" />
                    <ComposeCard
                        kind="gratitude"
                        icon="add"
                        prompt="Today I’m grateful for"
                        onPress={() => navigation.navigate('GratitudeForm')}
                    />
                </>
            }
            empty={
                <EmptyState
                    icon="heart-outline"
                    title="Nothing here yet."
                    message="Small things count: a meal, a call, a good night’s sleep."
                />
            }
        />
    );
}
