import { useEffect, useState } from 'react';
import { readHelpNumbers, US_HELP_NUMBERS, type HelpNumbers } from '@/services/helpNumbers';
import { useServices } from '@/services/ServicesContext';
import { useSession } from './useSession';

/** The organization's numbers. Signed out, they are the last ones that this phone stored. */
export function useHelpNumbers(): HelpNumbers {
    const { keyValueStorage } = useServices();
    const { currentUser } = useSession();
    const [storedNumbers, setStoredNumbers] = useState(US_HELP_NUMBERS);

    useEffect(() => {
        void readHelpNumbers(keyValueStorage).then(setStoredNumbers);
    }, [keyValueStorage]);

    return currentUser?.organization ?? storedNumbers;
}
