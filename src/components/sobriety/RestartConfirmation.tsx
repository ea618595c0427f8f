import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormFrame } from '@/components/layout/FormFrame';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkButton } from '@/components/ui/LinkButton';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { formatReassurance } from '@/utils/sobriety';

interface RestartConfirmationProps {
    /** The length of the period that has just ended. */
    dayCount: number;
}

export function RestartConfirmation({ dayCount }: RestartConfirmationProps): ReactElement {
    const navigation = useNavigation();
    const title = formatReassurance(dayCount);
    useAnnouncement(title);
    return (
        <FormFrame
            title="Start again"
            dismissal="close"
            footer={
                <>
                    <Button
                        label="Message my team"
                        onPress={() =>
                            navigation.navigate('MemberTabs', { screen: 'Messages' }, { pop: true })
                        }
                    />
                    <Button
                        label="Get help now"
                        variant="secondary"
                        onPress={() => navigation.navigate('Help')}
                    />
                    <LinkButton label="Done" onPress={navigation.goBack} />
                </>
            }
        >
            <EmptyState
                icon="leaf"
                tone="success"
                title={title}
                message="Your new date is saved. You don’t have to do this alone."
            />
        </FormFrame>
    );
}
