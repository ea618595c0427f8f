/** Hides the app's content in the system's app switcher. */
export interface PrivacyCover {
    enable(): Promise<void>;
    disable(): Promise<void>;
}
