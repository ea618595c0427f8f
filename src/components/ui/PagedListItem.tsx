import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { RowGroupItem } from './RowGroupItem';
import { SectionCaption } from './SectionCaption';

interface PagedListItemProps {
    layout: 'rows' | 'cards';
    sectionTitle: string | undefined;
    isSectionStart: boolean;
    isSectionEnd: boolean;
    children: ReactNode;
}

export function PagedListItem({
    layout,
    sectionTitle,
    isSectionStart,
    isSectionEnd,
    children,
}: PagedListItemProps): ReactElement {
    return (
        <View style={[styles.item, (layout === 'cards' || isSectionEnd) && styles.spaced]}>
            {isSectionStart && sectionTitle ? <SectionCaption title={sectionTitle} /> : null}
            {layout === 'rows' ? (
                <RowGroupItem isFirst={isSectionStart} isLast={isSectionEnd}>
                    {children}
                </RowGroupItem>
            ) : (
                children
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    item: { gap: spacing.md },
    spaced: { paddingBottom: spacing.md },
});
