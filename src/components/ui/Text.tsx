import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
    fontScaleLimits,
    typography,
    useTheme,
    type ForegroundColor,
    type TextVariant,
} from '@/theme';

interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ForegroundColor;
    align?: 'left' | 'center' | 'right';
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ForegroundColor>> = {
    link: 'accent',
    secondary: 'secondary',
    caption: 'tertiary',
    overline: 'tertiary',
};

const FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
    counter: fontScaleLimits.display,
    title: fontScaleLimits.display,
    stat: fontScaleLimits.display,
    heading: fontScaleLimits.heading,
};

export function Text({
    variant = 'body',
    color = DEFAULT_COLORS[variant] ?? 'primary',
    align,
    style,
    ...textProps
}: TextProps): ReactElement {
    const { foregrounds } = useTheme();
    return (
        <NativeText
            maxFontSizeMultiplier={FONT_SCALE_LIMITS[variant] ?? fontScaleLimits.content}
            {...textProps}
            style={[
                typography[variant],
                { color: foregrounds[color], textAlign: align },
                style,
                // iOS shrinks the font but not `lineHeight`, so a frame that rounds to less than
                // `lineHeight` would reduce the text to 4 points.
                textProps.adjustsFontSizeToFit && { lineHeight: undefined },
            ]}
        />
    );
}
