import {useColorScheme} from 'react-native';

import {selectUser} from '../store/selectors';
import type {ThemeName} from '../styles/AppTheme';
import {useAppSelector} from './useAppSelector';
import {resolveThemeName} from '../styles/themes';

export function useThemeName(): ThemeName {
    const userThemeName = useAppSelector(state => selectUser(state)?.theme);
    return resolveThemeName(userThemeName, useColorScheme());
}
