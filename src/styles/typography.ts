import type {TextStyle} from 'react-native';

export type TextVariant =
    | 'amountHero'
    | 'display'
    | 'amountLarge'
    | 'title'
    | 'heading'
    | 'topBarTitle'
    | 'amount'
    | 'button'
    | 'body'
    | 'bodyStrong'
    | 'secondary'
    | 'label'
    | 'caption'
    | 'tabLabel';

interface FontStyle extends Pick<TextStyle, 'letterSpacing' | 'fontVariant'> {
    /** PostScript name. It selects the weight, so no style sets `fontWeight`. */
    fontFamily: string;
    fontSize: number;
    lineHeight: number;
}

export type Typography = Record<TextVariant, FontStyle>;

export const standardTypography: Typography = {
    amountHero: {fontFamily: 'BricolageGrotesque-Bold', fontSize: 44, lineHeight: 48, fontVariant: ['tabular-nums']},
    display: {fontFamily: 'BricolageGrotesque-Bold', fontSize: 32, lineHeight: 36, letterSpacing: -0.8},
    amountLarge: {fontFamily: 'BricolageGrotesque-Bold', fontSize: 26, lineHeight: 32, fontVariant: ['tabular-nums']},
    title: {fontFamily: 'BricolageGrotesque-Bold', fontSize: 24, lineHeight: 28, letterSpacing: -0.4},
    heading: {fontFamily: 'BricolageGrotesque-Bold', fontSize: 18, lineHeight: 24, letterSpacing: -0.2},
    topBarTitle: {fontFamily: 'BricolageGrotesque-Bold', fontSize: 18, lineHeight: 22},
    amount: {fontFamily: 'BricolageGrotesque-Bold', fontSize: 17, lineHeight: 24, fontVariant: ['tabular-nums']},
    button: {fontFamily: 'Figtree-SemiBold', fontSize: 17, lineHeight: 24},
    body: {fontFamily: 'Figtree-Regular', fontSize: 16, lineHeight: 22},
    bodyStrong: {fontFamily: 'Figtree-SemiBold', fontSize: 16, lineHeight: 22},
    secondary: {fontFamily: 'Figtree-Regular', fontSize: 14, lineHeight: 20},
    label: {fontFamily: 'Figtree-SemiBold', fontSize: 14, lineHeight: 20},
    caption: {fontFamily: 'Figtree-SemiBold', fontSize: 12, lineHeight: 16},
    tabLabel: {fontFamily: 'Figtree-SemiBold', fontSize: 11, lineHeight: 14},
};

// Letter spacing turns off the ligatures of Press Start 2P, which squeeze "fi" into one cell.
export const retroTypography: Typography = {
    amountHero: {fontFamily: 'PressStart2P-Regular', fontSize: 28, lineHeight: 48, fontVariant: ['tabular-nums']},
    display: {fontFamily: 'PressStart2P-Regular', fontSize: 20, lineHeight: 32, letterSpacing: -1},
    amountLarge: {fontFamily: 'PressStart2P-Regular', fontSize: 18, lineHeight: 32, fontVariant: ['tabular-nums']},
    title: {fontFamily: 'PressStart2P-Regular', fontSize: 16, lineHeight: 28, letterSpacing: -0.5},
    heading: {fontFamily: 'PressStart2P-Regular', fontSize: 14, lineHeight: 24, letterSpacing: -0.5},
    topBarTitle: {fontFamily: 'PressStart2P-Regular', fontSize: 14, lineHeight: 22, letterSpacing: -0.5},
    amount: {fontFamily: 'Jersey15-Regular', fontSize: 24, lineHeight: 24, fontVariant: ['tabular-nums']},
    button: {fontFamily: 'PressStart2P-Regular', fontSize: 14, lineHeight: 24, letterSpacing: -0.5},
    body: {fontFamily: 'Jersey15-Regular', fontSize: 20, lineHeight: 22, letterSpacing: 0.2},
    bodyStrong: {fontFamily: 'Jersey15-Regular', fontSize: 22, lineHeight: 22, letterSpacing: 0.2},
    secondary: {fontFamily: 'Jersey15-Regular', fontSize: 18, lineHeight: 20, letterSpacing: 0.2},
    label: {fontFamily: 'Jersey15-Regular', fontSize: 18, lineHeight: 20, letterSpacing: 0.2},
    caption: {fontFamily: 'Jersey15-Regular', fontSize: 16, lineHeight: 16, letterSpacing: 0.2},
    tabLabel: {fontFamily: 'Jersey15-Regular', fontSize: 16, lineHeight: 14},
};

/** Enlarged, a word in Press Start 2P is wider than a button or a dialog, so the narrower Jersey 15 replaces it. */
export const retroLargeTextTypography: Typography = {
    ...retroTypography,
    display: {fontFamily: 'Jersey15-Regular', fontSize: 34, lineHeight: 34},
    title: {fontFamily: 'Jersey15-Regular', fontSize: 28, lineHeight: 28},
    heading: {fontFamily: 'Jersey15-Regular', fontSize: 25, lineHeight: 25},
    topBarTitle: retroTypography.bodyStrong,
    button: retroTypography.body,
};
