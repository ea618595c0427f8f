/** Maximum text lengths in Unicode code points. The server enforces the same values. */
export const TEXT_LIMITS = {
    name: 120,
    placeLabel: 120,
    goalTitle: 120,
    gratitudeItem: 280,
    weeklyAnswer: 1_000,
    note: 2_000,
    comment: 2_000,
    goalDetail: 2_000,
    message: 4_000,
    planSection: 5_000,
    journalEntry: 20_000,
} as const;

export const PASSWORD_LENGTH = { minimum: 15, maximum: 128 } as const;
