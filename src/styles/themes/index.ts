import type {ColorSchemeName} from 'react-native';
import type {AppTheme, ThemeName} from '../AppTheme';
import {darkTheme} from './dark';
import {lightTheme} from './light';
import {retroTheme} from './retro';

export const themes: Record<ThemeName, AppTheme> = {light: lightTheme, dark: darkTheme, retro: retroTheme};

/** The user's theme, or the system's light or dark mode until they pick one. */
export function resolveThemeName(userThemeName?: ThemeName | null, colorScheme?: ColorSchemeName | null): ThemeName {
    return userThemeName ?? (colorScheme === 'dark' ? 'dark' : 'light');
}
