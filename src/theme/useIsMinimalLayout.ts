import { useWindowDimensions } from 'react-native';

const MIN_DECORATED_WIDTH = 230;

/**
 * True when text is so large for the screen that a long word needs a card's whole width: from 140%
 * at 320 points wide, and from 170% at 390.
 */
export function useIsMinimalLayout(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_DECORATED_WIDTH;
}
