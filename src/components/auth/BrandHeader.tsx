import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { Wordmark } from '@/components/ui/Wordmark';
import { spacing, useIsCompactLayout } from '@/theme';

interface BrandHeaderProps {
    message?: string;
}

export function BrandHeader({ message }: BrandHeaderProps): ReactElement {
    // On a small screen the logo would push "Get help now" out of view.
    const isCompact = useIsCompactLayout();
    return (
        <View style={styles.header}>
            {!isCompact && <Logo />}
            <View style={styles.text}>
                <Wordmark isLarge />
                {message ? (
                    <Text color="secondary" align="center">
                        {message}
                    </Text>
                ) : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.lg },
    text: { alignItems: 'center', gap: spacing.xxs },
});
