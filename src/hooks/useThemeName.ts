import {useColorScheme} from 'react-native';

import {selectUser} from '../store/selectors';
import type {ThemeName} from '../styles/AppTheme';
import {useAppSelector} from './useAppSelector';

/** The user's theme, or the system's light or dark mode until they pick one. */
export function useThemeName(): ThemeName {
    const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
    return useAppSelector(state => selectUser(state)?.theme) ?? systemThemeName;
}
