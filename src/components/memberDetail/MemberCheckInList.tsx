import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { TrendCard } from '@/components/checkIns/TrendCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useCheckIns } from '@/hooks/queries/useCheckIns';
import { getListItems } from '@/query/pagedList';
import { MemberCheckInCard } from './MemberCheckInCard';

interface MemberCheckInListProps {
    memberId: string;
    header: ReactNode;
    onRefresh: () => Promise<unknown>;
}

export function MemberCheckInList({
    memberId,
    header,
    onRefresh,
}: MemberCheckInListProps): ReactElement {
    const navigation = useNavigation();
    const { query } = useCheckIns(memberId);
    const checkIns = useMemo(() => getListItems(query.data), [query.data]);
    const [expansionById, setExpansionById] = useState<Record<string, boolean>>({});

    // The newest check-in opens by itself, and stays open when a newer one arrives during a comment.
    const newestId = checkIns[0]?.id;
    if (newestId !== undefined && !(newestId in expansionById)) {
        setExpansionById({ ...expansionById, [newestId]: true });
    }

    return (
        <PagedList
            query={query}
            subject="their history"
            layout="cards"
            items={checkIns}
            getKey={({ id }) => id}
            renderItem={(checkIn) => (
                <MemberCheckInCard
                    checkIn={checkIn}
                    isExpanded={expansionById[checkIn.id] ?? false}
                    onToggle={() =>
                        setExpansionById({
                            ...expansionById,
                            [checkIn.id]: !expansionById[checkIn.id],
                        })
                    }
                />
            )}
            header={
                <>
                    {header}
                    <TrendCard memberId={memberId} />
                </>
            }
            skeleton={<SkeletonCards />}
            empty={
                <EmptyState
                    isCompact
                    icon="stats-chart-outline"
                    title="No check-ins yet."
                    message="Their mood, cravings and notes will show here after their first check-in."
                    action={{
                        label: 'Send a message',
                        onPress: () => navigation.navigate('Conversation', { memberId }),
                    }}
                />
            }
            onRefresh={onRefresh}
        />
    );
}
