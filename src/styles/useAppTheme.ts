import {createContext, useContext} from 'react';
import type {AppTheme} from './AppTheme';
import {themes} from './themes';

export const AppThemeContext = createContext<AppTheme>(themes.light);

export function useAppTheme(): AppTheme {
    return useContext(AppThemeContext);
}
