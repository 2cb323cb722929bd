import type {ColorSchemeName} from 'react-native';
import type {AppTheme, ThemeName} from '../AppTheme';
import {retroLargeTextTypography} from '../typography';
import {darkTheme} from './dark';
import {lightTheme} from './light';
import {retroTheme} from './retro';

const MIN_LARGE_FONT_SCALE = 1.3;

export const themes: Record<ThemeName, AppTheme> = {light: lightTheme, dark: darkTheme, retro: retroTheme};

const largeTextThemes: typeof themes = {...themes, retro: {...retroTheme, typography: retroLargeTextTypography}};

export function getTheme(themeName: ThemeName, fontScale: number): AppTheme {
    return (fontScale >= MIN_LARGE_FONT_SCALE ? largeTextThemes : themes)[themeName];
}

/** The user's theme, or the system's light or dark mode until they pick one. */
export function resolveThemeName(userThemeName?: ThemeName | null, colorScheme?: ColorSchemeName | null): ThemeName {
    return userThemeName ?? (colorScheme === 'dark' ? 'dark' : 'light');
}
