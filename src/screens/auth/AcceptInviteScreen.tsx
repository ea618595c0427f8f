import type { ReactElement } from 'react';
import { AcceptInviteForm } from '@/components/auth/AcceptInviteForm';
import { LinkStatus } from '@/components/auth/LinkStatus';
import { useInvitePreview } from '@/hooks/queries/useInvitePreview';
import type { StackScreenProps } from '@/navigation/types';

export function AcceptInviteScreen({
    navigation,
    route,
}: StackScreenProps<'AcceptInvite'>): ReactElement {
    const { token } = route.params;
    const query = useInvitePreview(token);
    if (query.data) {
        return <AcceptInviteForm token={token} invite={query.data} />;
    }
    return (
        <LinkStatus
            title="Your invite"
            subject="your invite"
            query={query}
            action={{ label: 'Go to sign in', onPress: () => navigation.popToTop() }}
        />
    );
}
