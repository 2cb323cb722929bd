import {durationsMs, sizes, spacing, standardRadii} from '../metrics';
import {standardTypography} from '../typography';

export const baseTheme = {
    spacing,
    sizes,
    durationsMs,
    typography: standardTypography,
    radii: standardRadii,
    borderWidths: {card: 1, divider: 1, input: 1, selected: 2, button: 0, tile: 0},
    isPixelated: false,
    hardShadowOffset: 0,
};
