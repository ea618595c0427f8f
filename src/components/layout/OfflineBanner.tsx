import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { createThemedStyles, fontScaleLimits, iconSizes, spacing } from '@/theme';

interface OfflineBannerProps {
    style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ style }: OfflineBannerProps): ReactElement | null {
    const styles = useStyles();
    const isOnline = useIsOnline();
    const { currentUser } = useSession();
    if (isOnline) {
        return null;
    }
    // Apart from messages, only a member's writes go through the outbox.
    const isMember = currentUser?.user.role === 'member';
    return (
        <View role="status" style={[styles.banner, style]}>
            <Icon name="cloud-offline-outline" size={iconSizes.sm} color="warning" />
            <Text
                variant="secondaryStrong"
                color="warning"
                maxFontSizeMultiplier={fontScaleLimits.bar}
                style={styles.message}
            >
                {isMember
                    ? 'You’re offline. Your changes are saved on this phone.'
                    : 'You’re offline. Some things need a connection.'}
            </Text>
        </View>
    );
}

const useStyles = createThemedStyles(({ tints }) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingLeft: spacing.gutter,
        paddingRight: spacing.sm,
        paddingVertical: spacing.sm,
        backgroundColor: tints.warning,
    },
    message: { flex: 1 },
}));
