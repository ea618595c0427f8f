import { useState, type ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { Row } from '@/components/ui/Row';
import { PersonChangeDialog } from './PersonChangeDialog';

interface StatusRowProps {
    person: Schemas['Person'];
}

const ACTIONS = {
    deactivated: {
        label: 'Deactivate',
        icon: 'pause-circle-outline',
        message:
            'They are signed out and can’t sign in. Nothing is deleted, and you can reactivate them later.',
    },
    active: {
        label: 'Reactivate',
        icon: 'play-circle-outline',
        message:
            'They can sign in again with their password. If they never joined, send them a new invite next.',
    },
} as const;

export function StatusRow({ person }: StatusRowProps): ReactElement {
    // The dialog keeps the status that it was opened for, even if another administrator acts meanwhile.
    const [requestedStatus, setRequestedStatus] = useState<keyof typeof ACTIONS | null>(null);
    const nextStatus = person.status === 'deactivated' ? 'active' : 'deactivated';
    return (
        <>
            <Row
                icon={ACTIONS[nextStatus].icon}
                title={ACTIONS[nextStatus].label}
                isDestructive={nextStatus === 'deactivated'}
                hasChevron={false}
                onPress={() => setRequestedStatus(nextStatus)}
            />
            {requestedStatus && (
                <PersonChangeDialog
                    person={person}
                    changes={{ status: requestedStatus }}
                    title={`${ACTIONS[requestedStatus].label} ${person.displayName}?`}
                    message={ACTIONS[requestedStatus].message}
                    confirmLabel={`${ACTIONS[requestedStatus].label} account`}
                    isDestructive={requestedStatus === 'deactivated'}
                    onClose={() => setRequestedStatus(null)}
                />
            )}
        </>
    );
}
