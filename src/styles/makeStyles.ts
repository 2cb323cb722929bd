import {StyleSheet} from 'react-native';
import type {AppTheme} from './AppTheme';
import {useAppTheme} from './useAppTheme';

/** Returns a hook for a style sheet that is built once per theme and shared by all instances. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    createStyles: (theme: AppTheme) => Styles,
): () => Styles {
    const sheets = new Map<AppTheme, Styles>();
    return function useStyles(): Styles {
        const theme = useAppTheme();
        const sheet = sheets.get(theme) ?? StyleSheet.create(createStyles(theme));
        sheets.set(theme, sheet);
        return sheet;
    };
}
