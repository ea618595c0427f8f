import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '@/theme';
import { Card } from './Card';

interface RowGroupProps {
    children: ReactNode;
    /** Set when `children` are `RadioRow`s: the accessible name of the radio group. */
    radioGroupLabel?: string;
}

/**
 * Every row draws a divider above itself and the group clips the first one, so `children` can be
 * fragments, or components that render several rows or none.
 */
export function RowGroup({ children, radioGroupLabel }: RowGroupProps): ReactElement {
    return (
        <Card style={styles.card}>
            <View style={styles.clip}>
                <View
                    role={radioGroupLabel ? 'radiogroup' : undefined}
                    aria-label={radioGroupLabel}
                    style={styles.rows}
                >
                    {children}
                </View>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: 0 },
    clip: { overflow: 'hidden' },
    rows: { marginTop: -sizes.border },
});
