import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';

interface SheetRowProps extends Omit<ComponentProps<typeof Row>, 'onPress'> {
    children: (closeSheet: () => void) => ReactNode;
}

/** A row that opens a sheet with the same title. `children` is mounted only while it is open. */
export function SheetRow({ children, ...rowProps }: SheetRowProps): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    const closeSheet = (): void => setIsOpen(false);
    return (
        <>
            <Row {...rowProps} onPress={() => setIsOpen(true)} />
            <Sheet isVisible={isOpen} title={rowProps.title} onClose={closeSheet}>
                {children(closeSheet)}
            </Sheet>
        </>
    );
}
