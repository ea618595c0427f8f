import { useCallback, useEffect, useState } from 'react';
import { useSession } from '@/hooks/useSession';
import { useServices } from '@/services/ServicesContext';
import { parseAccountLink, type AccountLink } from '@/utils/accountLinks';
import { readLaunchUrl } from './readLaunchUrl';

interface IncomingLink {
    link: AccountLink | null;
    clearLink: () => void;
}

/** Holds the latest invite or reset link, from a cold start too, until it has been opened. */
export function useIncomingLink(): IncomingLink {
    const services = useServices();
    const [wasSignedInAtLaunch] = useState(useSession().status === 'signedIn');
    const [link, setLink] = useState<AccountLink | null>(null);

    useEffect(() => {
        function receiveUrl(url: string | null): void {
            const parsedLink = url === null ? null : parseAccountLink(url);
            if (parsedLink) {
                setLink(parsedLink);
            }
        }
        void readLaunchUrl(services, wasSignedInAtLaunch).then(receiveUrl);
        return services.links.subscribe(receiveUrl);
    }, [services, wasSignedInAtLaunch]);

    return { link, clearLink: useCallback(() => setLink(null), []) };
}
