import type {AppTheme, ThemeName} from '../AppTheme';
import {darkTheme} from './dark';
import {lightTheme} from './light';
import {retroTheme} from './retro';

export const themes: Record<ThemeName, AppTheme> = {light: lightTheme, dark: darkTheme, retro: retroTheme};
