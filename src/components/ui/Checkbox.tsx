import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { iconSizes, spacing } from '@/theme';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useSelectionHandler } from './useSelectionHandler';

interface CheckboxProps {
    label: string;
    value: boolean;
    onChange: (value: boolean) => void;
    error?: string;
}

export function Checkbox({ label, value, onChange, error }: CheckboxProps): ReactElement {
    const selectValue = useSelectionHandler(onChange);
    return (
        <View>
            <Touchable
                role="checkbox"
                label={label}
                aria-checked={value}
                onPress={() => selectValue(!value)}
                style={styles.checkbox}
            >
                <Icon
                    name={value ? 'checkbox' : 'square-outline'}
                    size={iconSizes.lg}
                    color={value ? 'accent' : 'tertiary'}
                />
                <Text style={styles.label}>{label}</Text>
            </Touchable>
            {error ? <FieldError message={error} /> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    checkbox: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.xs,
    },
    label: { flex: 1 },
});
