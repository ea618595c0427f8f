import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { radii, useTheme } from '@/theme';

interface SkeletonProps {
    height?: number;
    width?: DimensionValue;
    radius?: number;
}

export function Skeleton({
    height = 14,
    width = '100%',
    radius = radii.control,
}: SkeletonProps): ReactElement {
    const { colors } = useTheme();
    return (
        <View
            style={{
                height,
                width,
                borderRadius: radius,
                backgroundColor: colors.elevatedBackground,
            }}
        />
    );
}
