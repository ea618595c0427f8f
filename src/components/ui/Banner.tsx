import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useIsCompactLayout, useTheme, type Tone } from '@/theme';
import { Button } from './Button';
import { Decoration } from './Decoration';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
    icon: IconName;
    title: string;
    message?: string;
    tone?: Tone;
    action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function Banner({
    icon,
    title,
    message,
    tone = 'notice',
    action,
}: BannerProps): ReactElement {
    const { tints } = useTheme();
    const isStacked = useIsCompactLayout();
    return (
        <View
            style={[
                styles.banner,
                !isStacked && styles.horizontal,
                { backgroundColor: tints[tone] },
            ]}
        >
            <View style={[styles.content, !isStacked && styles.fill]}>
                <Decoration>
                    <Icon name={icon} color={tone} />
                </Decoration>
                <View style={styles.fill}>
                    <Text variant={message ? 'bodyStrong' : 'secondaryStrong'} color={tone}>
                        {title}
                    </Text>
                    {message ? <Text variant="secondary">{message}</Text> : null}
                </View>
            </View>
            {action && <Button {...action} variant="surface" size="compact" />}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        gap: spacing.sm,
        justifyContent: 'center',
        minHeight: sizes.control,
        paddingHorizontal: spacing.md,
        paddingVertical: 10,
        borderRadius: radii.card,
    },
    horizontal: { flexDirection: 'row', alignItems: 'center' },
    content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    fill: { flex: 1 },
});
