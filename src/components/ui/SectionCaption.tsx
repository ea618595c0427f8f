import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, typography, useIsMinimalLayout } from '@/theme';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

interface SectionCaptionProps {
    title: string;
    action?: { label: string; onPress: () => void; accessibilityLabel?: string };
}

export function SectionCaption({ title, action }: SectionCaptionProps): ReactElement {
    const isMinimal = useIsMinimalLayout();
    return (
        <View
            style={[
                styles.caption,
                isMinimal && styles.wrapping,
                action && !isMinimal && styles.withAction,
            ]}
        >
            <Text
                variant="overline"
                role="heading"
                style={isMinimal ? styles.wrappingTitle : styles.title}
            >
                {title}
            </Text>
            {action && <LinkButton {...action} />}
        </View>
    );
}

const ACTION_OVERHANG = (sizes.touchTarget - typography.overline.lineHeight) / 2;

const styles = StyleSheet.create({
    caption: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        marginTop: spacing.xs,
        marginBottom: -spacing.xxs,
    },
    // The action's 44-point target extends into the gaps above and below the caption.
    withAction: {
        marginTop: spacing.sm - ACTION_OVERHANG,
        marginBottom: spacing.xxs - ACTION_OVERHANG,
    },
    title: { flex: 1 },
    wrapping: { flexWrap: 'wrap', rowGap: 0 },
    wrappingTitle: { flexGrow: 1, flexShrink: 1 },
});
