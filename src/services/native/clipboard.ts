import { getStringAsync, setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../types/clipboard';

export const nativeClipboard: Clipboard = {
    getText: () => getStringAsync(),
    async setText(text) {
        await setStringAsync(text);
    },
};
