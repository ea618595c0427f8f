import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePlan } from '@/hooks/queries/usePlan';
import { createThemedStyles, radii, spacing } from '@/theme';
import { getExcerpt } from '@/utils/textSearch';

const MAXIMUM_LINE_COUNT = 5;
const EMPTY_TEXT = 'Add the steps that help you, and they’ll be here on a hard day.';

/** Renders nothing until the plan has loaded, so that it never calls a written plan empty. */
export function CopingStepsExcerpt(): ReactElement | null {
    const styles = useStyles();
    const navigation = useNavigation();
    const { fontScale } = useWindowDimensions();
    const section = usePlan().sections.find(({ name }) => name === 'copingSteps');
    if (!section) {
        return null;
    }
    const caption = section.text ? 'From your plan' : 'Your plan';
    const text = section.text || EMPTY_TEXT;
    return (
        <Touchable
            label={`${caption}: ${getExcerpt(text)}`}
            onPress={() => navigation.navigate('Plan')}
            style={styles.excerpt}
        >
            <Text variant="captionStrong" color="secondary">
                {caption}
            </Text>
            <Text numberOfLines={Math.round(MAXIMUM_LINE_COUNT * fontScale)}>{text}</Text>
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    excerpt: {
        gap: spacing.xxs,
        padding: spacing.md,
        borderRadius: radii.control,
        backgroundColor: colors.elevatedBackground,
    },
}));
