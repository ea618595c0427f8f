import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { iconSizes, useTheme, type ForegroundColor } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
    name: IconName;
    size?: number;
    color?: ForegroundColor;
}

/** Hidden from screen readers: the adjacent text or the enclosing control carries the meaning. */
export function Icon({ name, size = iconSizes.md, color = 'secondary' }: IconProps): ReactElement {
    const { foregrounds } = useTheme();
    return <Ionicons aria-hidden name={name} size={size} color={foregrounds[color]} />;
}
