import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { iconSizes, useIsMinimalLayout } from '@/theme';
import { Icon, type IconName } from './Icon';
import { RowFrame } from './RowFrame';
import { RowText } from './RowText';
import { Text } from './Text';

interface RowProps {
    title: string;
    subtitle?: string;
    value?: string;
    icon?: IconName;
    /** Decorative: like `icon`, it is omitted when very large text needs the width. */
    leading?: ReactNode;
    /** Must hold no control when `onPress` is set, because controls cannot nest. */
    trailing?: ReactNode;
    onPress?: () => void;
    hasChevron?: boolean;
    isProminent?: boolean;
    isDestructive?: boolean;
    isDisabled?: boolean;
    accessibilityLabel?: string;
}

export function Row({
    title,
    subtitle,
    value,
    icon,
    leading,
    trailing,
    onPress,
    isProminent,
    isDestructive = false,
    hasChevron = onPress !== undefined && !isDestructive,
    isDisabled,
    accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
}: RowProps): ReactElement {
    const isMinimal = useIsMinimalLayout();
    const color = isDestructive ? 'error' : undefined;
    const content = (
        <>
            {icon && !isMinimal && <Icon name={icon} color={color} />}
            {!isMinimal && leading}
            <RowText
                title={title}
                subtitle={isMinimal ? [subtitle, value].filter(Boolean).join('\n') : subtitle}
                color={color}
                isProminent={isProminent}
            />
            {value && !isMinimal ? (
                <Text variant="secondary" align="right" style={styles.value}>
                    {value}
                </Text>
            ) : null}
            {trailing}
            {hasChevron && <Icon name="chevron-forward" size={iconSizes.sm} color="tertiary" />}
        </>
    );

    if (!onPress) {
        return <RowFrame>{content}</RowFrame>;
    }
    return (
        <RowFrame label={accessibilityLabel} onPress={() => onPress()} isDisabled={isDisabled}>
            {content}
        </RowFrame>
    );
}

const styles = StyleSheet.create({
    value: { maxWidth: '45%' },
});
