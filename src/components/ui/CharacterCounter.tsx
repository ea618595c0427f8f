import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

interface CharacterCounterProps {
    count: number;
    limit: number;
}

export function CharacterCounter({ count, limit }: CharacterCounterProps): ReactElement {
    return (
        <Text variant="caption" color={count > limit ? 'error' : 'tertiary'} style={styles.counter}>
            {`${count.toLocaleString('en-US')} / ${limit.toLocaleString('en-US')}`}
        </Text>
    );
}

const styles = StyleSheet.create({
    counter: { fontVariant: ['tabular-nums'] },
});
