import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ForegroundColor } from '@/theme';
import { Text } from './Text';

interface RowTextProps {
    title: string;
    subtitle?: string;
    color?: ForegroundColor;
    isProminent?: boolean;
}

export function RowText({
    title,
    subtitle,
    color,
    isProminent = false,
}: RowTextProps): ReactElement {
    return (
        <View style={styles.text}>
            <Text variant={isProminent ? 'cardTitle' : 'bodyMedium'} color={color}>
                {title}
            </Text>
            {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    text: { flex: 1 },
});
