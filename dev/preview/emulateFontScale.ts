import type { ReactNode } from 'react';
import {
    Dimensions,
    StyleSheet,
    Text,
    TextInput,
    type LayoutChangeEvent,
    type TextProps,
} from 'react-native';

type ScalableProps = Pick<
    TextProps,
    'adjustsFontSizeToFit' | 'allowFontScaling' | 'maxFontSizeMultiplier' | 'onLayout' | 'style'
>;

/** The shape of a `forwardRef` component, which Text and TextInput are in the browser. */
interface ForwardRefComponent {
    render(props: ScalableProps, ref: unknown): ReactNode;
}

function shrinkTextToFit({ nativeEvent }: LayoutChangeEvent): void {
    const { target } = nativeEvent as unknown as { target: HTMLElement };
    if (target.scrollWidth > target.clientWidth) {
        const fontSize = parseFloat(getComputedStyle(target).fontSize);
        target.style.fontSize = `${Math.floor((fontSize * target.clientWidth) / target.scrollWidth)}px`;
    }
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
    const onLayout = props.adjustsFontSizeToFit ? shrinkTextToFit : props.onLayout;
    return { ...props, onLayout, style: [props.style, scaledStyle] };
}

/** Applies a phone's text size setting, which React Native for Web lacks. */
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
