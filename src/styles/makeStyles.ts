import {StyleSheet} from 'react-native';
import type {AppTheme, ThemeName} from './AppTheme';
import {useAppTheme} from './useAppTheme';

/** Returns a hook for a style sheet that is built once per theme and shared by all instances. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    createStyles: (theme: AppTheme) => Styles,
): () => Styles {
    const sheets: Partial<Record<ThemeName, Styles>> = {};
    return function useStyles(): Styles {
        const theme = useAppTheme();
        return (sheets[theme.name] ??= StyleSheet.create(createStyles(theme)));
    };
}
