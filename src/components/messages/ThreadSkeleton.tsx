import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, sizes, spacing } from '@/theme';
import { MESSAGE_AVATAR_SIZE } from './MessageRow';

const BUBBLE_WIDTHS = ['85%', '55%', '70%', '45%'] as const;

export function ThreadSkeleton(): ReactElement {
    return (
        <View style={styles.thread}>
            {BUBBLE_WIDTHS.map((width) => (
                <View key={width} style={styles.row}>
                    <Skeleton
                        width={MESSAGE_AVATAR_SIZE}
                        height={MESSAGE_AVATAR_SIZE}
                        radius={radii.pill}
                    />
                    <View style={styles.content}>
                        <Skeleton width="30%" />
                        <Skeleton width={width} height={sizes.touchTarget} radius={radii.card} />
                    </View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    thread: { gap: spacing.lg },
    row: { flexDirection: 'row', gap: spacing.md },
    content: { flex: 1, gap: spacing.xs },
});
