import { useWindowDimensions } from 'react-native';
import { fontScaleLimits } from './tokens';

/** True once text is enlarged so far that it needs a card's whole width, on any phone. */
export function useHasLargeText(): boolean {
    return useWindowDimensions().fontScale > fontScaleLimits.bar;
}
