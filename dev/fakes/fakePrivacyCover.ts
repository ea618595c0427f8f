import type { PrivacyCover } from '@/services/types/privacyCover';

export interface FakePrivacyCover extends PrivacyCover {
    isEnabled: boolean;
}

export function createFakePrivacyCover(): FakePrivacyCover {
    const cover: FakePrivacyCover = {
        isEnabled: false,
        async enable() {
            cover.isEnabled = true;
        },
        async disable() {
            cover.isEnabled = false;
        },
    };
    return cover;
}
