import { useOverlayHost } from './OverlayContext';

/** Returns a function that briefly confirms a success. Errors belong inline, not in a toast. */
export function useToast(): (message: string) => void {
    return useOverlayHost().showToast;
}
