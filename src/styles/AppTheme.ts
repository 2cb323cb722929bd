import type {Cuisine} from '../definitions/api';
import type {ColorName} from './colors';
import type {durationsMs, Radii, sizes, spacing} from './metrics';
import type {Typography} from './typography';

export type ThemeName = 'light' | 'dark' | 'retro';

export interface AppTheme {
    /** Appearance of the parts that the system draws, such as keyboards and pickers. */
    colorScheme: 'light' | 'dark';
    statusBarStyle: 'light' | 'dark';
    /** Selects sprites, segmented progress bars and stepped animations. */
    isPixelated: boolean;
    colors: Record<ColorName, string>;
    avatarTints: {background: string; text: string}[];
    cuisineTints: Record<Cuisine, string>;
    typography: Typography;
    spacing: typeof spacing;
    sizes: typeof sizes;
    radii: Radii;
    borderWidths: Record<'card' | 'divider' | 'input' | 'selected' | 'button' | 'tile', number>;
    /** A `boxShadow` value. */
    cardShadow?: string;
    /** Offset of the solid shadow that a pressed button moves onto. At 0, a pressed button shrinks instead. */
    hardShadowOffset: number;
    durationsMs: typeof durationsMs;
}
