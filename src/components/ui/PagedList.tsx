import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, useTheme } from '@/theme';
import { InlineError } from './InlineError';
import { PagedListItem } from './PagedListItem';
import { QueryError, type QueryStatus } from './QueryError';
import { QueryFallback } from './QueryFallback';
import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

interface PagedQueryStatus extends QueryStatus {
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    isFetchNextPageError?: boolean;
    fetchNextPage?: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

interface PagedListProps<Item> {
    query: PagedQueryStatus;
    /** Completes "We couldn’t load …", for example "your history". */
    subject: string;
    items: readonly Item[];
    getKey: (item: Item) => string;
    renderItem: (item: Item) => ReactNode;
    /** `rows` joins each section into one bordered card; `cards` only spaces the items. */
    layout?: 'rows' | 'cards';
    /** Consecutive items with the same title form a section under that caption. */
    getSectionTitle?: (item: Item) => string;
    header?: ReactNode;
    footer?: ReactNode;
    empty: ReactNode;
    skeleton?: ReactNode;
    /** Defaults to `query.refetch`. */
    onRefresh?: () => Promise<unknown>;
}

// FlashList anchors the visible items by default, which would hide an item inserted at the top.
const SCROLL_ANCHORING = { disabled: true };

export function PagedList<Item>({
    query,
    subject,
    items,
    getKey,
    renderItem,
    layout = 'rows',
    getSectionTitle,
    header,
    footer,
    empty,
    skeleton,
    onRefresh = query.refetch,
}: PagedListProps<Item>): ReactElement {
    const { colors } = useTheme();
    const { height: windowHeight } = useWindowDimensions();
    const padding = useContentPadding();
    const refreshControl = useRefreshControl(onRefresh);
    const hasContent = query.data !== undefined || items.length > 0;

    function renderListItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
        const sectionTitle = getSectionTitle?.(item);
        const isOutsideSection = (neighbor: Item | undefined): boolean =>
            neighbor === undefined || getSectionTitle?.(neighbor) !== sectionTitle;
        return (
            <PagedListItem
                layout={layout}
                sectionTitle={sectionTitle}
                isSectionStart={isOutsideSection(items[index - 1])}
                isSectionEnd={isOutsideSection(items[index + 1])}
            >
                {renderItem(item)}
            </PagedListItem>
        );
    }

    async function loadNextPage(): Promise<void> {
        if (!query.hasNextPage || query.isFetchingNextPage) {
            return;
        }
        // Cancelling a refetch would leave the earlier pages stale, so this call only waits for it.
        if (query.isFetching) {
            await query.fetchNextPage?.({ cancelRefetch: false });
        }
        await query.fetchNextPage?.({ cancelRefetch: false });
    }

    return (
        <FlashList
            tabIndex={0}
            data={items}
            keyExtractor={getKey}
            renderItem={renderListItem}
            onEndReached={() => void loadNextPage()}
            onEndReachedThreshold={1}
            refreshControl={refreshControl}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            automaticallyAdjustKeyboardInsets
            contentContainerStyle={padding}
            ListHeaderComponent={
                <View style={styles.stack}>
                    {hasContent && !query.isFetchNextPageError && (
                        <QueryError query={query} subject={subject} />
                    )}
                    {header}
                    {/* A last child, so that the gap below the header exists only when it has content. */}
                    <View />
                </View>
            }
            ListEmptyComponent={
                <View style={{ minHeight: windowHeight / 2 }}>
                    {hasContent ? (
                        empty
                    ) : (
                        <>
                            <QueryError isFullScreen query={query} subject={subject} />
                            <QueryFallback
                                isError={query.isError}
                                subject={subject}
                                skeleton={skeleton}
                            />
                        </>
                    )}
                </View>
            }
            ListFooterComponent={
                <View style={styles.stack}>
                    {query.isFetchingNextPage && (
                        <ActivityIndicator aria-label="Loading more" color={colors.tertiaryText} />
                    )}
                    {query.isFetchNextPageError && !query.isFetchingNextPage && (
                        <InlineError
                            message="We couldn’t load more."
                            onRetry={() => void loadNextPage()}
                        />
                    )}
                    {footer}
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    stack: { gap: spacing.md },
});
