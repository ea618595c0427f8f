export function usePlaceTracking(): void {}
