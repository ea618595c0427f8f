export interface Links {
    /** Rejects on a device that cannot make calls. */
    openDialer(phoneNumber: string): Promise<void>;
    openSettings(): Promise<void>;
    /** The deep link that launched the app, if any. */
    getInitialUrl(): Promise<string | null>;
    /** Reports the deep links that arrive while the app runs. */
    subscribe(listener: (url: string) => void): () => void;
}
