import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

export interface ProgramOption {
    id: string;
    name: string;
}

interface ProgramSheetProps {
    /** The sheet is hidden while this is empty. */
    programs: ProgramOption[];
    onSelect: (organizationId: string) => void;
    onClose: () => void;
}

export function ProgramSheet({ programs, onSelect, onClose }: ProgramSheetProps): ReactElement {
    return (
        <Sheet isVisible={programs.length > 0} title="Choose a program" onClose={onClose}>
            <Text color="secondary">You have an account in more than one.</Text>
            <RowGroup>
                {programs.map(({ id, name }) => (
                    <Row key={id} icon="people-outline" title={name} onPress={() => onSelect(id)} />
                ))}
            </RowGroup>
        </Sheet>
    );
}
