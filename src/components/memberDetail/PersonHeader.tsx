import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Decoration } from '@/components/ui/Decoration';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

interface PersonHeaderProps {
    name: string;
    subtitle: string;
    isDeactivated: boolean;
    /** Shown below `subtitle`. */
    children?: ReactNode;
}

/** The top of a screen about one person. */
export function PersonHeader({
    name,
    subtitle,
    isDeactivated,
    children,
}: PersonHeaderProps): ReactElement {
    return (
        <View style={styles.header}>
            <Decoration>
                <Avatar name={name} size={56} tone={isDeactivated ? 'neutral' : undefined} />
            </Decoration>
            <View style={styles.content}>
                <Text variant="heading" role="heading" aria-level={2}>
                    {name}
                </Text>
                <Text variant="secondary" selectable>
                    {subtitle}
                </Text>
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    content: { flex: 1 },
});
