import type { ReactElement } from 'react';
import { HelpContent } from '@/components/help/HelpContent';
import { StackFrame } from '@/components/layout/StackFrame';
import { ScrollContent } from '@/components/ui/ScrollContent';

export function HelpScreen(): ReactElement {
    return (
        <StackFrame title="Get help now">
            <ScrollContent>
                <HelpContent hasPrivateContent />
            </ScrollContent>
        </StackFrame>
    );
}
