import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFieldStyles } from './useFieldStyles';

interface FieldButtonProps {
    label: string;
    valueText: string | undefined;
    placeholder: string;
    icon: IconName;
    isExpanded: boolean;
    isInvalid: boolean;
    isDisabled?: boolean;
    onPress: () => void;
}

/** The box of a field whose value comes from a picker. */
export function FieldButton({
    label,
    valueText,
    placeholder,
    icon,
    isExpanded,
    isInvalid,
    isDisabled,
    onPress,
}: FieldButtonProps): ReactElement {
    const styles = useFieldStyles();
    return (
        <Touchable
            label={`${label}, ${valueText ?? placeholder}`}
            aria-expanded={isExpanded}
            isDisabled={isDisabled}
            onPress={() => {
                Keyboard.dismiss();
                onPress();
            }}
            style={[
                styles.box,
                styles.padded,
                isExpanded && styles.focused,
                isInvalid && styles.invalid,
            ]}
        >
            <Text color={valueText === undefined ? 'tertiary' : 'primary'} style={styles.value}>
                {valueText ?? placeholder}
            </Text>
            <Icon name={icon} color="tertiary" />
        </Touchable>
    );
}
