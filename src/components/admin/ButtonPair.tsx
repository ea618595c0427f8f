import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/theme';

interface ButtonPairProps {
    primary: ComponentProps<typeof Button>;
    secondary: ComponentProps<typeof Button>;
}

/** Side by side, or stacked when their labels do not fit. */
export function ButtonPair({ primary, secondary }: ButtonPairProps): ReactElement {
    return (
        <View style={styles.pair}>
            <Button size="compact" style={styles.button} {...primary} />
            <Button size="compact" variant="secondary" style={styles.button} {...secondary} />
        </View>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
