import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandHeader } from '@/components/auth/BrandHeader';
import { createThemedStyles } from '@/theme';

export function AppSwitcherCover(): ReactElement {
    const styles = useStyles();
    return (
        <View testID="app-switcher-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
            <BrandHeader />
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    cover: { justifyContent: 'center', backgroundColor: colors.screenBackground },
}));
