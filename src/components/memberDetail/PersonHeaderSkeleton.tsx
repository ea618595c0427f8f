import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/theme';

export function PersonHeaderSkeleton(): ReactElement {
    return (
        <View style={styles.summary}>
            <Skeleton width={56} height={56} radius={radii.pill} />
            <View style={styles.lines}>
                <Skeleton width="50%" />
                <Skeleton width="70%" height={10} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    lines: { flex: 1, gap: spacing.sm },
});
