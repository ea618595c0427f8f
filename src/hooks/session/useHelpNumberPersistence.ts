import { useEffect } from 'react';
import { writeHelpNumbers } from '@/services/helpNumbers';
import { useServices } from '@/services/ServicesContext';
import { useCurrentUser } from '../useCurrentUser';

/** Stores the organization's help numbers for the signed-out screens. */
export function useHelpNumberPersistence(): void {
    const { keyValueStorage } = useServices();
    const { crisisPhone, emergencyPhone } = useCurrentUser().organization;

    useEffect(() => {
        // After a failed write the previous numbers stay, and the next launch writes again.
        writeHelpNumbers(keyValueStorage, { crisisPhone, emergencyPhone }).catch(() => undefined);
    }, [keyValueStorage, crisisPhone, emergencyPhone]);
}
