import { useState, type ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { Row } from '@/components/ui/Row';
import { createRoleOptions, ROLE_DESCRIPTIONS, STAFF_ROLES } from '@/utils/admin/people';
import { ROLE_LABELS } from '@/utils/roles';
import { SelectRow } from '../SelectRow';
import { PersonChangeDialog } from './PersonChangeDialog';

interface RoleRowProps {
    person: Schemas['Person'];
}

const ROLE_OPTIONS = createRoleOptions(STAFF_ROLES);

export function RoleRow({ person }: RoleRowProps): ReactElement {
    const [newRole, setNewRole] = useState<Schemas['Role'] | null>(null);
    const rowProps = {
        icon: 'id-card-outline',
        title: 'Role',
        value: ROLE_LABELS[person.role],
    } as const;
    if (person.role === 'member') {
        return <Row {...rowProps} />;
    }
    return (
        <>
            <SelectRow<Schemas['Role']>
                {...rowProps}
                options={ROLE_OPTIONS}
                selectedValue={person.role}
                onSelect={setNewRole}
            />
            {newRole && (
                <PersonChangeDialog
                    person={person}
                    changes={{ role: newRole }}
                    title={`Change ${person.displayName}’s role?`}
                    message={`${ROLE_LABELS[newRole]}: ${ROLE_DESCRIPTIONS[newRole].toLowerCase()}. This applies right away.`}
                    confirmLabel="Change role"
                    onClose={() => setNewRole(null)}
                />
            )}
        </>
    );
}
