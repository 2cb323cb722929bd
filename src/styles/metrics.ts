export const spacing = {
    none: 0,
    xxs: 2,
    xs: 4,
    sm: 8,
    md: 12,
    lg: 16,
    xl: 20,
    xxl: 24,
    xxxl: 32,
    section: 48,
    screenPadding: 16,
    cardPadding: 16,
    cardGap: 12,
};

export type SpacingName = keyof typeof spacing;

export const standardRadii = {xs: 4, sm: 8, md: 12, lg: 16, card: 20, sheet: 28, pill: 999};

export type Radii = typeof standardRadii;

export const retroRadii: Radii = {xs: 0, sm: 0, md: 0, lg: 0, card: 0, sheet: 0, pill: 0};

export const sizes = {
    touchTarget: 44,
    button: 52,
    buttonCompact: 44,
    textField: 52,
    searchField: 44,
    chip: 36,
    badge: 24,
    segmentedControl: 44,
    listItem: 52,
    listItemTwoLine: 64,
    listItemDense: 56,
    weekdayChip: 40,
    checkbox: 24,
    avatar: {sm: 24, md: 32, lg: 40, xl: 56},
    cuisineTile: {sm: 40, md: 56, lg: 72},
    icon: {sm: 16, md: 20, lg: 24},
    stateIllustration: {width: 240, height: 192},
    tabletBreakpoint: 768,
    tabletPrimaryColumn: 420,
    maxContentWidth: 720,
    maxSheetWidth: 560,
    maxDialogWidth: 400,
};

export const durationsMs = {
    press: 100,
    stateChange: 200,
    sheet: 280,
    amountChange: 300,
    skeletonPulse: 1200,
    snackbar: 4000,
};
