import { Linking } from 'react-native';
import type { Links } from '../types/links';

export const nativeLinks: Links = {
    async openDialer(phoneNumber) {
        // The digits of an extension must not join the number. A comma makes the dialer pause.
        const dialString = phoneNumber
            .replace(/(ext\.?|x)\s*(?=\d+\s*$)/i, ',')
            .replace(/[^\d+,]/g, '');
        await Linking.openURL(`tel:${dialString}`);
    },
    openSettings: () => Linking.openSettings(),
    getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
    subscribe(listener) {
        const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
        return () => subscription.remove();
    },
};
