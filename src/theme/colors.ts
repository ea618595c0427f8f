const sharedColors = {
    buttonFill: '#0b66f0',
    badgeFill: '#d12f3f',
    /** Text and icons on `buttonFill`, `badgeFill`, `toastFill` and the sober-day gradient. */
    onFillText: '#ffffff',
    soberCardStart: '#0b5fe0',
    soberCardEnd: '#1b2260',
    soberCardRing: '#8fe6ff',
    /** The ring's track and the milestone pill on the sober-day gradient. */
    soberCardOverlay: '#ffffff24',
    /** Dark in both themes, so that a toast stands out from the cards below it. */
    toastFill: '#2b3542',
    moodFeatures: '#10151c',
    scrimColor: '#000000a3',
};

export const darkColors = {
    ...sharedColors,
    screenBackground: '#080b10',
    cardBackground: '#161c24',
    elevatedBackground: '#212934',
    borderColor: '#27303c',
    switchTrack: '#5f6a78',
    primaryText: '#f5f7fa',
    secondaryText: '#aeb8c4',
    tertiaryText: '#8d99a8',
    accentColor: '#7ab0ff',
    successColor: '#62d19b',
    warningColor: '#ffc94d',
    errorColor: '#ff8f98',
    noticeColor: '#5fd4ee',
};

export type ThemeColors = typeof darkColors;

export const lightColors: ThemeColors = {
    ...sharedColors,
    screenBackground: '#f3f5f9',
    cardBackground: '#ffffff',
    elevatedBackground: '#e8ecf2',
    borderColor: '#dde3eb',
    switchTrack: '#8994a3',
    primaryText: '#10151c',
    secondaryText: '#465260',
    tertiaryText: '#566271',
    accentColor: '#0a56cc',
    successColor: '#0f6b41',
    warningColor: '#7d5200',
    errorColor: '#b3212f',
    noticeColor: '#08667a',
};
