import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';

export function PendingCheckOutBanner(): ReactElement {
    return (
        <Banner
            icon="time-outline"
            tone="warning"
            title="Checked out on this phone"
            message="Your last location shows to your care team until this syncs, for 30 minutes at most."
        />
    );
}
