import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckInSyncStatus } from '@/components/checkIns/CheckInSyncStatus';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CheckInItem } from '@/hooks/queries/useCheckIns';
import { spacing, useHasLargeText } from '@/theme';
import type { CheckInKind } from '@/utils/checkIns';

interface CheckInCardHeaderProps {
    kind: CheckInKind;
    title: string;
    subtitle: string;
    /** With one, the whole header is a control that opens it for editing. */
    checkIn: CheckInItem | undefined;
}

export function CheckInCardHeader({
    kind,
    title,
    subtitle,
    checkIn,
}: CheckInCardHeaderProps): ReactElement {
    const navigation = useNavigation();
    const isStacked = useHasLargeText();
    const headerStyle = [styles.header, !isStacked && styles.horizontal];
    const openForm = (): void => navigation.navigate('CheckInForm', { kind });
    const text = (
        <View style={!isStacked && styles.text}>
            <Text variant="cardTitle">{title}</Text>
            <Text variant="secondary">{subtitle}</Text>
        </View>
    );

    if (!checkIn) {
        return (
            <View style={headerStyle}>
                {text}
                <Button
                    label={kind === 'daily' ? 'Check in' : 'Start'}
                    accessibilityLabel={kind === 'daily' ? undefined : 'Start weekly check-in'}
                    size="compact"
                    variant={kind === 'daily' ? 'primary' : 'secondary'}
                    onPress={openForm}
                />
            </View>
        );
    }
    const isDone = checkIn.syncState !== 'failed';
    return (
        <>
            <Touchable
                label={[title, isDone && 'Done', subtitle].filter(Boolean).join(', ')}
                onPress={openForm}
                style={headerStyle}
            >
                {text}
                {isDone && <Pill label="Done" tone="success" icon="checkmark-circle" />}
            </Touchable>
            <CheckInSyncStatus checkIn={checkIn} />
        </>
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.md },
    horizontal: { flexDirection: 'row', alignItems: 'center' },
    text: { flex: 1 },
});
