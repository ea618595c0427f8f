/** Haptics are decoration, so these methods never throw. */
export interface Haptics {
    playSelection(): void;
    playSuccess(): void;
}
