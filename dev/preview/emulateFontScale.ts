import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type ScalableProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'style'>;

/** The shape of a `forwardRef` component, which Text and TextInput are in the browser. */
interface ForwardRefComponent {
    render(props: ScalableProps, ref: unknown): ReactNode;
}

function scaleProps(props: ScalableProps, fontScale: number): ScalableProps {
    if (props.allowFontScaling === false) {
        return props;
    }
    const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || fontScale);
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = {
        fontSize: fontSize && fontSize * multiplier,
        lineHeight: lineHeight && lineHeight * multiplier,
    };
    return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Applies a phone's text size setting, which React Native for Web lacks. `adjustsFontSizeToFit`
 * is not emulated: text that a phone would shrink is truncated.
 */
export function emulateFontScale(fontScale: number): void {
    function setWindowFontScale(): void {
        Dimensions.get('window').fontScale = fontScale;
    }
    setWindowFontScale();
    Dimensions.addEventListener('change', setWindowFontScale);

    for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
        const { render } = component;
        component.render = (props, ref) => render(scaleProps(props, fontScale), ref);
    }
}
