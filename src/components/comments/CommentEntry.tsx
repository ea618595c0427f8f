import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/theme';
import { formatDateTime } from '@/utils/dateFormat';
import { ERASED_STAFF_NAME } from '@/utils/names';

interface CommentEntryProps {
    comment: Schemas['CheckInComment'];
}

const AVATAR_SIZE = 32;

export function CommentEntry({ comment }: CommentEntryProps): ReactElement {
    const now = useNow();
    return (
        <View accessible style={styles.comment}>
            {comment.authorName === null ? (
                <IconCircle icon="person" tone="neutral" size={AVATAR_SIZE} />
            ) : (
                <Avatar name={comment.authorName} size={AVATAR_SIZE} />
            )}
            <View style={styles.content}>
                <View style={styles.byline}>
                    <Text variant="secondaryStrong" style={styles.author}>
                        {comment.authorName ?? ERASED_STAFF_NAME}
                    </Text>
                    <Text variant="caption">{formatDateTime(comment.createdAt, now)}</Text>
                </View>
                <Text selectable>{comment.text}</Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    comment: { flexDirection: 'row', gap: spacing.md },
    content: { flex: 1, gap: spacing.xxs },
    byline: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: spacing.sm,
    },
    author: { flexShrink: 1 },
});
