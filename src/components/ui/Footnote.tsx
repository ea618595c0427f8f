import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { iconSizes, spacing } from '@/theme';
import { Decoration } from './Decoration';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FootnoteProps {
    icon: IconName;
    text: string;
}

export function Footnote({ icon, text }: FootnoteProps): ReactElement {
    return (
        <View style={styles.footnote}>
            <Decoration>
                <Icon name={icon} size={iconSizes.sm} color="tertiary" />
            </Decoration>
            <Text variant="caption" style={styles.text}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    footnote: { flexDirection: 'row', gap: spacing.sm },
    text: { flex: 1 },
});
