import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { Skeleton } from '@/components/ui/Skeleton';
import { useComments } from '@/hooks/queries/useComments';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { spacing } from '@/theme';
import { CommentComposer } from './CommentComposer';
import { CommentEntry } from './CommentEntry';

interface CommentListProps {
    memberId: string;
    checkInId: string;
}

/** A member gets a captioned card, if there are comments. Staff get content for the check-in's card. */
export function CommentList({ memberId, checkInId }: CommentListProps): ReactElement {
    const { user } = useCurrentUser();
    const query = useComments(memberId, checkInId);
    const items = query.data?.map((comment) => <CommentEntry key={comment.id} comment={comment} />);

    if (user.role === 'member') {
        return (
            <QueryContent query={query} subject="the comments" skeleton={<Skeleton width="60%" />}>
                {(comments) =>
                    comments.length > 0 && (
                        <>
                            <SectionCaption title="From your care team" />
                            <Card>{items}</Card>
                        </>
                    )
                }
            </QueryContent>
        );
    }
    return (
        <View style={styles.list}>
            {Boolean(items?.length) && <Divider />}
            <QueryContent query={query} subject="the comments" skeleton={<Skeleton width="60%" />}>
                {() => items}
            </QueryContent>
            <CommentComposer key={checkInId} memberId={memberId} checkInId={checkInId} />
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.md },
});
