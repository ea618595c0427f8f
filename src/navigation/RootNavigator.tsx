import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { createThemedStyles } from '@/theme';
import { SessionNavigator } from './SessionNavigator';
import { useIncomingLink } from './useIncomingLink';

export function RootNavigator(): ReactElement {
    const styles = useStyles();
    const { currentUser } = useSession();
    const { link, clearLink } = useIncomingLink();
    // Announced here because every mounted screen has its own offline banner.
    useAnnouncement(useIsOnline() ? null : 'You’re offline.');

    return (
        <View role="main" style={styles.root}>
            <StatusBar style="auto" />
            {/* The key discards the navigation history whenever the user changes. */}
            <SessionNavigator key={currentUser?.user.id} link={link} clearLink={clearLink} />
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    root: { flex: 1, backgroundColor: colors.screenBackground },
}));
