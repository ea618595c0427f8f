import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/theme';

interface ChipRowProps {
    children: ReactNode;
}

/** Scrolls `FilterChip`s from one screen edge to the other, across the page gutter. */
export function ChipRow({ children }: ChipRowProps): ReactElement {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.row}
            contentContainerStyle={styles.content}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    row: {
        flexGrow: 0,
        flexShrink: 0,
        marginHorizontal: -spacing.gutter,
        marginVertical: -spacing.xs,
    },
    content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
