import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, fontScaleLimits, iconSizes, sizes, spacing } from '@/theme';

const NOTICE = 'Messages aren’t watched around the clock.';
const LINK_LABEL = 'Get help now';

export function ResponseTimeNotice(): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <Touchable
            label={`${NOTICE} ${LINK_LABEL}`}
            role="link"
            onPress={() => navigation.navigate('Help')}
            style={styles.notice}
        >
            <Icon name="time-outline" size={iconSizes.sm} color="tertiary" />
            <Text variant="caption" maxFontSizeMultiplier={fontScaleLimits.bar} style={styles.text}>
                {`${NOTICE} `}
                <Text
                    variant="captionStrong"
                    color="notice"
                    maxFontSizeMultiplier={fontScaleLimits.bar}
                >
                    {LINK_LABEL}
                </Text>
            </Text>
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.gutter,
        borderBottomWidth: sizes.border,
        borderBottomColor: colors.borderColor,
    },
    text: { flex: 1 },
}));
