import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';

export function MedicalDisclaimer(): ReactElement {
    return (
        <Text variant="caption" align="center">
            Handrail is not medical care and does not diagnose or treat.
        </Text>
    );
}
