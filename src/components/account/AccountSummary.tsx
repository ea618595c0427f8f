import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Decoration } from '@/components/ui/Decoration';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { spacing } from '@/theme';
import { ROLE_LABELS } from '@/utils/roles';

const AVATAR_SIZE = 56;

export function AccountSummary(): ReactElement {
    const { user, organization } = useCurrentUser();
    return (
        <View style={styles.header}>
            <Decoration>
                <Avatar name={user.displayName} size={AVATAR_SIZE} tone="accent" />
            </Decoration>
            <View style={styles.text}>
                <Text variant="header">{user.displayName}</Text>
                <Text variant="secondary">
                    {ROLE_LABELS[user.role]} · {user.houseName ?? organization.name}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1, gap: spacing.xxs },
});
