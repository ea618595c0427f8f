import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Decoration } from '@/components/ui/Decoration';
import { IconCircle } from '@/components/ui/IconCircle';
import { RowFrame } from '@/components/ui/RowFrame';
import { Text } from '@/components/ui/Text';
import { describeImportRow, getImportGroup } from '@/utils/admin/importText';

interface ImportRowItemProps {
    row: Schemas['ImportRow'];
}

export function ImportRowItem({ row }: ImportRowItemProps): ReactElement {
    const group = getImportGroup(row);
    const isInvalid = group === 'invalid';
    const name = row.displayName ?? row.email;
    return (
        <RowFrame>
            <Decoration>
                {isInvalid ? (
                    <IconCircle icon="alert" tone="error" />
                ) : (
                    <Avatar
                        name={name}
                        size={36}
                        tone={group === 'existing' ? 'neutral' : undefined}
                    />
                )}
            </Decoration>
            <View accessible style={styles.text}>
                <Text variant="bodyMedium" numberOfLines={2}>
                    {isInvalid ? [`Row ${row.rowNumber}`, name].filter(Boolean).join(' · ') : name}
                </Text>
                {!isInvalid && row.displayName !== null && (
                    <Text variant="secondary">{row.email}</Text>
                )}
                <Text variant="secondary" color={isInvalid ? 'error' : undefined} numberOfLines={8}>
                    {describeImportRow(row)}
                </Text>
            </View>
        </RowFrame>
    );
}

const styles = StyleSheet.create({
    text: { flex: 1 },
});
