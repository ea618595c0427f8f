import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { JournalKind } from '@/api/journal';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { useUserSession } from '@/hooks/useUserSession';
import { spacing } from '@/theme';
import { getJournalDraftKey } from './journalDrafts';

interface ComposeCardProps {
    kind: JournalKind;
    icon: IconName;
    prompt: string;
    onPress: () => void;
}

export function ComposeCard({ kind, icon, prompt, onPress }: ComposeCardProps): ReactElement {
    const { drafts } = useUserSession();
    const hasDraft = useSyncExternalStore(
        drafts.subscribe,
        () => drafts.getDraft(getJournalDraftKey(kind)) !== undefined,
    );
    const label = hasDraft ? 'Continue your draft' : prompt;
    return (
        <Card label={label} onPress={onPress} style={styles.card}>
            <IconCircle icon={icon} size={32} />
            <Text color={hasDraft ? 'accent' : 'secondary'} style={styles.label}>
                {label}…
            </Text>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
    label: { flex: 1 },
});
