import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/theme';
import { RowFrame } from './RowFrame';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';

interface SkeletonRowsProps {
    count?: number;
    hasAvatar?: boolean;
}

export function SkeletonRows({ count = 5, hasAvatar = true }: SkeletonRowsProps): ReactElement {
    return (
        <RowGroup>
            {Array.from({ length: count }, (_, index) => (
                <RowFrame key={index}>
                    {hasAvatar && <Skeleton width={40} height={40} radius={radii.pill} />}
                    <View style={styles.lines}>
                        <Skeleton width={index % 2 === 0 ? '55%' : '42%'} />
                        <Skeleton width="75%" height={10} />
                    </View>
                </RowFrame>
            ))}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    lines: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xs },
});
