import { useServices } from '@/services/ServicesContext';

/** Wraps `onChange` so that every selection plays the same light haptic. */
export function useSelectionHandler<Value>(
    onChange: (value: Value) => void,
): (value: Value) => void {
    const { haptics } = useServices();
    return (value) => {
        haptics.playSelection();
        onChange(value);
    };
}
