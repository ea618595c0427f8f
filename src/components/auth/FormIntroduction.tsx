import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

interface FormIntroductionProps {
    icon: IconName;
    title: string;
    message: string;
}

const ICON_SIZE = 56;

export function FormIntroduction({ icon, title, message }: FormIntroductionProps): ReactElement {
    return (
        <View style={styles.introduction}>
            <IconCircle icon={icon} size={ICON_SIZE} />
            <Text variant="title" role="heading" aria-level={2} align="center">
                {title}
            </Text>
            <Text color="secondary" align="center">
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
