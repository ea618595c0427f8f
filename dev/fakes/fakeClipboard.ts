import type { Clipboard } from '@/services/types/clipboard';

export function createFakeClipboard(): Clipboard {
    let clipboardText = '';
    return {
        getText: async () => clipboardText,
        async setText(text) {
            clipboardText = text;
        },
    };
}
