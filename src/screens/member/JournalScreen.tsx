import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GratitudeList } from '@/components/journal/GratitudeList';
import { JournalEntryList } from '@/components/journal/JournalEntryList';
import { TabFrame } from '@/components/layout/TabFrame';
import { SegmentedPills } from '@/components/ui/SegmentedPills';
import type { TabScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

const SEGMENTS = [
    { value: 'entries', label: 'Entries' },
    { value: 'gratitude', label: 'Gratitude' },
] as const;

export function JournalScreen({ navigation, route }: TabScreenProps<'Journal'>): ReactElement {
    const segment = route.params?.segment ?? 'entries';
    return (
        <TabFrame title="Journal">
            <View style={styles.segments}>
                <SegmentedPills
                    label="Journal sections"
                    options={SEGMENTS}
                    value={segment}
                    onChange={(value) => navigation.setParams({ segment: value })}
                />
            </View>
            {segment === 'entries' ? <JournalEntryList /> : <GratitudeList />}
        </TabFrame>
    );
}

const styles = StyleSheet.create({
    segments: {
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.xs,
        paddingBottom: spacing.sm,
    },
});
