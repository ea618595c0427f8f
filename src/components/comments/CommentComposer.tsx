import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, radii, spacing } from '@/theme';
import { CommentForm } from './CommentForm';

interface CommentComposerProps {
    memberId: string;
    checkInId: string;
}

/** The form is in a sheet because Android's keyboard would cover a field inside the list. */
export function CommentComposer({ memberId, checkInId }: CommentComposerProps): ReactElement {
    const styles = useStyles();
    const [isOpen, setIsOpen] = useState(false);
    const closeSheet = (): void => setIsOpen(false);
    return (
        <>
            <Touchable label="Add a comment" onPress={() => setIsOpen(true)} style={styles.field}>
                <Text color="secondary">Add a comment…</Text>
            </Touchable>
            <Sheet isVisible={isOpen} title="Add a comment" onClose={closeSheet}>
                <CommentForm memberId={memberId} checkInId={checkInId} onSent={closeSheet} />
            </Sheet>
        </>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    field: {
        justifyContent: 'center',
        padding: spacing.md,
        borderRadius: radii.control,
        backgroundColor: colors.elevatedBackground,
    },
}));
