import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/theme';

interface SafeAreaFrameProps {
    children: ReactNode;
}

/** The bottom inset is left to `children`, so that content scrolls under the home indicator. */
export function SafeAreaFrame({ children }: SafeAreaFrameProps): ReactElement {
    const styles = useStyles();
    const { top, left, right } = useSafeAreaInsets();
    return (
        <View style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
            {children}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    frame: { flex: 1, backgroundColor: colors.screenBackground },
}));
