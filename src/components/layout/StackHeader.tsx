import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { createThemedStyles, fontScaleLimits, sizes, spacing } from '@/theme';

export interface StackHeaderProps {
    title: string;
    dismissal?: 'back' | 'close';
    /** Defaults to going back. */
    onDismiss?: () => void;
    /** An `IconButton` or a short `LinkButton`. */
    action?: ReactNode;
}

export function StackHeader({
    title,
    dismissal = 'back',
    onDismiss,
    action,
}: StackHeaderProps): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const isBack = dismissal === 'back';
    return (
        <View style={styles.header}>
            <IconButton
                icon={isBack ? 'arrow-back' : 'close'}
                label={isBack ? 'Back' : 'Close'}
                onPress={onDismiss ?? navigation.goBack}
            />
            <Text
                variant="header"
                role="heading"
                aria-level={1}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={fontScaleLimits.bar}
                style={styles.title}
            >
                {title}
            </Text>
            <View style={styles.action}>{action}</View>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: sizes.control,
        paddingHorizontal: spacing.xs,
        borderBottomWidth: sizes.border,
        borderBottomColor: colors.borderColor,
    },
    title: { flex: 1 },
    action: { flexDirection: 'row', minWidth: sizes.touchTarget },
}));
