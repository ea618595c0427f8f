import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { JournalRecord } from '@/api/journal';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { WithSyncState } from '@/outbox/overlay';
import { createThemedStyles, spacing, useIsMinimalLayout } from '@/theme';
import { formatLongDate } from '@/utils/dateFormat';
import { parseLocalDate } from '@/utils/localDates';
import { getExcerpt, splitAtMatches } from '@/utils/textSearch';
import { JournalSyncStatus } from './JournalSyncStatus';

interface JournalEntryCardProps {
    entry: WithSyncState<JournalRecord>;
    localDate: string;
    searchPatterns: readonly RegExp[];
}

const DATE_COLUMN_WIDTH = 32;
const EXCERPT_LINE_COUNT = 3;

export function JournalEntryCard({
    entry,
    localDate,
    searchPatterns,
}: JournalEntryCardProps): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const isMinimal = useIsMinimalLayout();
    const date = parseLocalDate(localDate);
    const excerpt = getExcerpt(entry.text, searchPatterns[0]);

    return (
        <Card style={styles.card}>
            <Touchable
                label={`${formatLongDate(localDate)}, ${excerpt}`}
                onPress={() => navigation.navigate('JournalEntryForm', { entryId: entry.id })}
                style={[styles.content, !isMinimal && styles.horizontal]}
            >
                <View style={isMinimal ? styles.dateLine : styles.dateColumn}>
                    <Text variant="heading">{date.getDate()}</Text>
                    <Text variant="caption">{format(date, 'EEE')}</Text>
                </View>
                <Text numberOfLines={EXCERPT_LINE_COUNT} style={!isMinimal && styles.excerpt}>
                    {splitAtMatches(excerpt, searchPatterns).map((part, index) =>
                        index % 2 === 0 ? (
                            part
                        ) : (
                            <Text key={index} variant="bodyStrong" style={styles.match}>
                                {part}
                            </Text>
                        ),
                    )}
                </Text>
            </Touchable>
            <JournalSyncStatus
                kind="journal"
                record={entry}
                style={[styles.status, !isMinimal && styles.indented]}
            />
        </Card>
    );
}

const useStyles = createThemedStyles(({ tints }) => ({
    card: { gap: 0, padding: 0 },
    content: { columnGap: spacing.md, padding: spacing.lg },
    horizontal: { flexDirection: 'row' },
    dateLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
    dateColumn: { alignItems: 'center', minWidth: DATE_COLUMN_WIDTH, marginTop: -spacing.xxs },
    excerpt: { flex: 1 },
    match: { backgroundColor: tints.warning },
    status: { marginTop: -spacing.sm, paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
    indented: { marginLeft: DATE_COLUMN_WIDTH + spacing.md },
}));
