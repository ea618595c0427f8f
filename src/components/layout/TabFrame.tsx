import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { OfflineBanner } from './OfflineBanner';
import { SafeAreaFrame } from './SafeAreaFrame';
import { TabHeader } from './TabHeader';

interface TabFrameProps {
    /** The wordmark shows when it is omitted. */
    title?: string;
    /** The frame does not scroll: pass a `ScrollContent` or a `PagedList`. */
    children: ReactNode;
}

export function TabFrame({ title, children }: TabFrameProps): ReactElement {
    return (
        <SafeAreaFrame>
            <TabHeader title={title} />
            <OfflineBanner style={styles.banner} />
            {children}
        </SafeAreaFrame>
    );
}

const styles = StyleSheet.create({
    banner: { marginBottom: spacing.sm },
});
