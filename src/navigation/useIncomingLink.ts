import { useCallback, useEffect, useState } from 'react';
import { useServices } from '@/services/ServicesContext';
import { parseAccountLink, type AccountLink } from '@/utils/accountLinks';

interface IncomingLink {
    link: AccountLink | null;
    clearLink: () => void;
}

/** Holds the latest invite or reset link, from a cold start too, until it has been opened. */
export function useIncomingLink(): IncomingLink {
    const { links } = useServices();
    const [link, setLink] = useState<AccountLink | null>(null);

    useEffect(() => {
        function receiveUrl(url: string | null): void {
            const parsedLink = url === null ? null : parseAccountLink(url);
            if (parsedLink) {
                setLink(parsedLink);
            }
        }
        void links.getInitialUrl().then(receiveUrl);
        return links.subscribe(receiveUrl);
    }, [links]);

    return { link, clearLink: useCallback(() => setLink(null), []) };
}
