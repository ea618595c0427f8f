import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Decoration } from '@/components/ui/Decoration';
import { FieldError } from '@/components/ui/FieldError';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { RowText } from '@/components/ui/RowText';
import { useServices } from '@/services/ServicesContext';
import { sizes, spacing } from '@/theme';

interface CallCardProps {
    icon: IconName;
    title: string;
    description: string;
    phoneNumber: string;
    isPrimary?: boolean;
}

export function CallCard({
    icon,
    title,
    description,
    phoneNumber,
    isPrimary = false,
}: CallCardProps): ReactElement {
    const { links } = useServices();
    const [hasDialerFailed, setHasDialerFailed] = useState(false);

    function openDialer(): void {
        setHasDialerFailed(false);
        links.openDialer(phoneNumber).catch(() => setHasDialerFailed(true));
    }

    return (
        <Card>
            <View style={styles.header}>
                <Decoration>
                    <IconCircle icon={icon} tone="notice" size={sizes.touchTarget} />
                </Decoration>
                <RowText title={title} subtitle={description} isProminent />
            </View>
            <Button
                label={`Call ${phoneNumber}`}
                icon="call"
                variant={isPrimary ? 'primary' : 'secondary'}
                onPress={openDialer}
            />
            {hasDialerFailed && (
                <FieldError
                    message={`This device couldn’t start the call. Dial ${phoneNumber} on any phone.`}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
