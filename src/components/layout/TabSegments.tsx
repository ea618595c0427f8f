import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedPills } from '@/components/ui/SegmentedPills';
import { spacing } from '@/theme';

type TabSegmentsProps<Value extends string> = ComponentProps<typeof SegmentedPills<Value>>;

/** The control below a tab's header that switches between the tab's sections. */
export function TabSegments<Value extends string>(props: TabSegmentsProps<Value>): ReactElement {
    return (
        <View style={styles.segments}>
            <SegmentedPills {...props} />
        </View>
    );
}

const styles = StyleSheet.create({
    segments: {
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.xs,
        paddingBottom: spacing.sm,
    },
});
