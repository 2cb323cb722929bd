export type ColorName =
    | 'background'
    | 'surface'
    | 'surfaceMuted'
    | 'surfaceSelected'
    | 'surfaceInverse'
    | 'onInverse'
    | 'onInverseSecondary'
    | 'textPrimary'
    | 'textSecondary'
    | 'border'
    | 'borderStrong'
    | 'accent'
    | 'accentPressed'
    | 'onAccent'
    | 'accentText'
    | 'accentSoft'
    | 'positive'
    | 'positiveSoft'
    | 'onPositive'
    | 'negative'
    | 'negativeSoft'
    | 'onNegative'
    | 'error'
    | 'errorSoft'
    | 'onError'
    | 'warning'
    | 'warningSoft'
    | 'disabled'
    | 'onDisabled'
    | 'track'
    | 'skeleton'
    | 'switchTrack'
    | 'switchThumb'
    | 'switchThumbChecked'
    | 'topBar'
    | 'tabBar'
    | 'tabActive'
    | 'tabInactive'
    | 'shadow'
    | 'scrim'
    | 'qrBackground'
    | 'qrForeground'
    | 'onTopBar'
    | 'onTopBarSecondary';

/** `positive` is "you get", `negative` is "you owe", `warning` needs attention. */
export type Tone = 'neutral' | 'accent' | 'positive' | 'negative' | 'warning' | 'error';

interface ColorPair {
    background: ColorName;
    foreground: ColorName;
}

export const softColors: Record<Tone, ColorPair> = {
    neutral: {background: 'surfaceMuted', foreground: 'textSecondary'},
    accent: {background: 'accentSoft', foreground: 'accentText'},
    positive: {background: 'positiveSoft', foreground: 'positive'},
    negative: {background: 'negativeSoft', foreground: 'negative'},
    warning: {background: 'warningSoft', foreground: 'warning'},
    error: {background: 'errorSoft', foreground: 'error'},
};

export const solidColors: Record<Tone, ColorPair> = {
    neutral: {background: 'surfaceInverse', foreground: 'onInverse'},
    accent: {background: 'accent', foreground: 'onAccent'},
    positive: {background: 'positive', foreground: 'onPositive'},
    negative: {background: 'negative', foreground: 'onNegative'},
    warning: {background: 'warning', foreground: 'warningSoft'},
    error: {background: 'error', foreground: 'onError'},
};
