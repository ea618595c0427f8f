import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { spacing } from '@/theme';
import { MessageHistory } from './MessageHistory';

interface MessageThreadProps {
    memberId: string;
    /** Space below the footer that the open keyboard covers, such as the home indicator's. */
    bottomInset: number;
    empty: ReactNode;
    /** The `MessageComposer`, or what stands in its place. */
    footer: ReactNode;
}

/** Must be a direct child of a screen frame: the keyboard's overlap is measured from its top. */
export function MessageThread({
    memberId,
    bottomInset,
    empty,
    footer,
}: MessageThreadProps): ReactElement {
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-bottomInset}
            style={styles.thread}
        >
            <MessageHistory memberId={memberId} empty={empty} />
            <View style={{ paddingBottom: bottomInset + spacing.sm }}>{footer}</View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    thread: { flex: 1 },
});
