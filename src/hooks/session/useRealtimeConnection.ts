export function useRealtimeConnection(): void {}
