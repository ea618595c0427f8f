import type { KeyValueStorage } from './types/storage';

/** Stored unencrypted and kept after sign-out, so it holds nothing that names the organization. */
export interface HelpNumbers {
    crisisPhone: string;
    emergencyPhone: string;
}

export const US_HELP_NUMBERS: HelpNumbers = { crisisPhone: '988', emergencyPhone: '911' };

const STORAGE_KEY = 'helpNumbers';

/** Never rejects: a missing or unreadable value gives `US_HELP_NUMBERS`. */
export async function readHelpNumbers(storage: KeyValueStorage): Promise<HelpNumbers> {
    try {
        const json = await storage.getItem(STORAGE_KEY);
        return json === null ? US_HELP_NUMBERS : (JSON.parse(json) as HelpNumbers);
    } catch {
        return US_HELP_NUMBERS;
    }
}

export function writeHelpNumbers(storage: KeyValueStorage, numbers: HelpNumbers): Promise<void> {
    return storage.setItem(STORAGE_KEY, JSON.stringify(numbers));
}
