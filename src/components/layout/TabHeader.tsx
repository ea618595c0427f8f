import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { Avatar } from '@/components/ui/Avatar';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Wordmark } from '@/components/ui/Wordmark';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { fontScaleLimits, sizes, spacing, useIsCompactLayout } from '@/theme';

interface TabHeaderProps {
    /** The wordmark shows when it is omitted. */
    title?: string;
}

export function TabHeader({ title }: TabHeaderProps): ReactElement {
    const navigation = useNavigation();
    const { user } = useCurrentUser();
    const isCompact = useIsCompactLayout();
    return (
        <View style={styles.header}>
            <View style={styles.title}>
                {title ? (
                    <Text
                        variant={isCompact ? 'heading' : 'title'}
                        role="heading"
                        aria-level={1}
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        maxFontSizeMultiplier={fontScaleLimits.bar}
                    >
                        {title}
                    </Text>
                ) : (
                    <Wordmark />
                )}
            </View>
            {user.role === 'member' && (
                <Touchable
                    label="Get help"
                    onPress={() => navigation.navigate('Help')}
                    style={styles.control}
                >
                    <Pill
                        label="Get help"
                        tone="notice"
                        icon="help-buoy-outline"
                        maxFontSizeMultiplier={fontScaleLimits.bar}
                    />
                </Touchable>
            )}
            <NotificationBell />
            <Touchable
                label="Account"
                onPress={() => navigation.navigate('Account')}
                style={styles.control}
            >
                <Avatar name={user.displayName} size={34} tone="accent" />
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: sizes.header,
        paddingLeft: spacing.gutter,
        paddingRight: spacing.md,
    },
    title: { flex: 1, marginRight: spacing.xs },
    control: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xxs },
});
