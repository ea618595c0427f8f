import type { ReactElement } from 'react';
import { SafeAreaFrame } from '@/components/layout/SafeAreaFrame';
import { Wordmark } from '@/components/ui/Wordmark';

export function SignInScreen(): ReactElement {
    return (
        <SafeAreaFrame>
            <Wordmark isLarge />
        </SafeAreaFrame>
    );
}
