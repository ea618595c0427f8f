import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { IconButton } from '@/components/ui/IconButton';
import { LinkButton } from '@/components/ui/LinkButton';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useJournalEntries } from '@/hooks/queries/useJournalRecords';
import { spacing } from '@/theme';
import { ComposeCard } from './ComposeCard';
import { JournalEntryCard } from './JournalEntryCard';
import { PrivateNotice } from './PrivateNotice';
import { useJournalDates } from './useJournalDates';

export function JournalEntryList(): ReactElement {
    const navigation = useNavigation();
    const { getDate, getMonthTitle } = useJournalDates();
    /** Null while the search field is closed. */
    const [searchText, setSearchText] = useState<string | null>(null);
    const { query, records, searchPatterns, isSearchPartial } = useJournalEntries(searchText ?? '');
    const hasSearch = searchPatterns.length > 0;

    const header = (
        <>
            <View style={styles.toolbar}>
                <PrivateNotice kind="journal" />
                {searchText === null && records.length > 0 && (
                    <IconButton
                        icon="search"
                        label="Search your journal"
                        color="secondary"
                        onPress={() => setSearchText('')}
                        style={styles.searchButton}
                    />
                )}
            </View>
            {searchText === null ? (
                <ComposeCard
                    kind="journal"
                    icon="create-outline"
                    prompt="Write about today"
                    onPress={() => navigation.navigate('JournalEntryForm')}
                />
            ) : (
                <View style={styles.toolbar}>
                    <View style={styles.searchField}>
                        <SearchField
                            autoFocus
                            label="Search entries"
                            value={searchText}
                            onChangeText={setSearchText}
                        />
                    </View>
                    <LinkButton
                        label="Cancel"
                        accessibilityLabel="Cancel search"
                        onPress={() => setSearchText(null)}
                    />
                </View>
            )}
            {isSearchPartial && (
                <Footnote
                    icon="cloud-offline-outline"
                    text="While you’re offline, search covers the recent entries on this phone."
                />
            )}
        </>
    );

    return (
        <PagedList
            layout="cards"
            query={isSearchPartial ? { ...query, hasNextPage: false } : query}
            subject={hasSearch ? 'the search results' : 'your journal'}
            items={records}
            getKey={({ id }) => id}
            getSectionTitle={getMonthTitle}
            renderItem={(entry) => (
                <JournalEntryCard
                    entry={entry}
                    localDate={getDate(entry)}
                    searchPatterns={searchPatterns}
                />
            )}
            header={header}
            skeleton={<SkeletonCards />}
            empty={
                hasSearch ? (
                    <EmptyState
                        isCompact
                        icon="search"
                        title="No entries match."
                        message="Try fewer or different words."
                    />
                ) : (
                    <EmptyState
                        icon="book-outline"
                        title="No entries yet."
                        message="A line or two is enough to begin."
                    />
                )
            }
        />
    );
}

const styles = StyleSheet.create({
    toolbar: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.md,
    },
    // The 44-point target extends into the gaps around the notice.
    searchButton: {
        marginVertical: -spacing.md,
        marginLeft: -spacing.xl,
        marginRight: -spacing.sm,
    },
    searchField: { flex: 1 },
});
