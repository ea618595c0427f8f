import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { JournalRecord } from '@/api/journal';
import { Decoration } from '@/components/ui/Decoration';
import { IconCircle } from '@/components/ui/IconCircle';
import { RowFrame } from '@/components/ui/RowFrame';
import { RowText } from '@/components/ui/RowText';
import { Touchable } from '@/components/ui/Touchable';
import type { WithSyncState } from '@/outbox/overlay';
import { spacing, useIsMinimalLayout } from '@/theme';
import { JournalSyncStatus } from './JournalSyncStatus';

interface GratitudeRowProps {
    item: WithSyncState<JournalRecord>;
    dateText: string;
}

const ICON_SIZE = 32;

export function GratitudeRow({ item, dateText }: GratitudeRowProps): ReactElement {
    const navigation = useNavigation();
    const isMinimal = useIsMinimalLayout();
    return (
        <RowFrame>
            <View style={styles.content}>
                <Touchable
                    label={`${item.text}, ${dateText}`}
                    onPress={() => navigation.navigate('GratitudeForm', { itemId: item.id })}
                    style={styles.line}
                >
                    <Decoration>
                        <IconCircle icon="heart" tone="success" size={ICON_SIZE} />
                    </Decoration>
                    <RowText title={item.text} subtitle={dateText} />
                </Touchable>
                <JournalSyncStatus
                    kind="gratitude"
                    record={item}
                    style={!isMinimal && styles.status}
                />
            </View>
        </RowFrame>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1, gap: spacing.xs },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    status: { paddingLeft: ICON_SIZE + spacing.md },
});
