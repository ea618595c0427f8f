import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PeopleList } from '@/components/admin/people/PeopleList';
import { ProgramMenu } from '@/components/admin/people/ProgramMenu';
import { TabFrame } from '@/components/layout/TabFrame';
import { SegmentedPills } from '@/components/ui/SegmentedPills';
import { spacing } from '@/theme';

const SEGMENTS = [
    { value: 'everyone', label: 'Everyone' },
    { value: 'program', label: 'Program' },
] as const;

export function PeopleScreen(): ReactElement {
    const [segment, setSegment] = useState<'everyone' | 'program'>('everyone');
    return (
        <TabFrame title="People">
            <View style={styles.segments}>
                <SegmentedPills
                    label="Section"
                    options={SEGMENTS}
                    value={segment}
                    onChange={setSegment}
                />
            </View>
            {segment === 'everyone' ? <PeopleList /> : <ProgramMenu />}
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
