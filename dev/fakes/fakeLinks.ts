import type { Links } from '@/services/types/links';
import { createEmitter } from '@/utils/emitter';

export interface FakeLinks extends Links {
    initialUrl: string | null;
    dialedNumbers: string[];
    settingsOpenCount: number;
    receiveUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
    const urls = createEmitter<string>();
    const links: FakeLinks = {
        initialUrl: null,
        dialedNumbers: [],
        settingsOpenCount: 0,
        receiveUrl: urls.emit,
        subscribe: urls.subscribe,
        getInitialUrl: async () => links.initialUrl,
        async openDialer(phoneNumber) {
            links.dialedNumbers.push(phoneNumber);
        },
        async openSettings() {
            links.settingsOpenCount += 1;
        },
    };
    return links;
}
