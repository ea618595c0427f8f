import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryContent } from '@/components/ui/QueryContent';
import { Skeleton } from '@/components/ui/Skeleton';
import { useComments } from '@/hooks/queries/useComments';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { spacing } from '@/theme';
import { CommentComposer } from './CommentComposer';
import { CommentItem } from './CommentItem';

interface CommentListProps {
    memberId: string;
    checkInId: string;
}

export function CommentList({ memberId, checkInId }: CommentListProps): ReactElement | null {
    const { user } = useCurrentUser();
    const query = useComments(memberId, checkInId);
    const isStaff = user.role !== 'member';
    if (!isStaff && query.data?.length === 0 && !query.isError) {
        return null;
    }
    return (
        <View style={styles.list}>
            <QueryContent query={query} subject="the comments" skeleton={<Skeleton width="60%" />}>
                {(comments) =>
                    comments.map((comment) => <CommentItem key={comment.id} comment={comment} />)
                }
            </QueryContent>
            {isStaff && (
                <CommentComposer key={checkInId} memberId={memberId} checkInId={checkInId} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.md },
});
