import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { iconSizes, spacing, type ForegroundColor } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkButtonProps {
    label: string;
    onPress: () => void;
    icon?: IconName;
    color?: ForegroundColor;
    isDisabled?: boolean;
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
}

export function LinkButton({
    label,
    onPress,
    icon,
    color = 'accent',
    isDisabled,
    accessibilityLabel = label,
    style,
}: LinkButtonProps): ReactElement {
    return (
        <Touchable
            label={accessibilityLabel}
            onPress={() => onPress()}
            isDisabled={isDisabled}
            style={[styles.link, style]}
        >
            {icon && <Icon name={icon} size={iconSizes.sm} color={color} />}
            <Text variant="link" color={color} style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
    label: { flexShrink: 1 },
});
