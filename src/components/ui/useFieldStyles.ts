import { createThemedStyles, radii, sizes, spacing, typography } from '@/theme';

/** The box that text, search, select and date fields share. */
export const useFieldStyles = createThemedStyles(({ colors }) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: sizes.control,
        borderRadius: radii.control,
        borderWidth: sizes.border,
        borderColor: colors.borderColor,
        backgroundColor: colors.cardBackground,
    },
    focused: { borderColor: colors.accentColor },
    invalid: { borderColor: colors.errorColor },
    padded: { gap: spacing.sm, padding: spacing.md },
    value: { flex: 1 },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.touchTarget,
        padding: spacing.md,
        // A `lineHeight` shifts the text of a single-line input on iOS.
        fontSize: typography.body.fontSize,
        color: colors.primaryText,
        // The `focused` border is the focus indicator.
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
}));
