import {createTheme, ThemeProvider, type CreateThemeOptions} from '@rneui/themed';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import type {AppTheme, ThemeName} from './AppTheme';
import {getTheme} from './themes';
import {AppThemeContext} from './useAppTheme';

interface AppThemeProviderProps {
    themeName: ThemeName;
    children: ReactNode;
}

function createElementsTheme({colors, colorScheme}: AppTheme): CreateThemeOptions {
    const palette = {
        primary: colors.accent,
        background: colors.surface,
        success: colors.positive,
        warning: colors.warning,
        error: colors.error,
        disabled: colors.disabled,
        divider: colors.border,
    };
    return createTheme({mode: colorScheme, lightColors: palette, darkColors: palette});
}

export function AppThemeProvider({themeName, children}: AppThemeProviderProps): ReactElement {
    const theme = getTheme(themeName, useWindowDimensions().fontScale);
    // RNEUI's provider re-renders without end unless its theme keeps its identity.
    const elementsTheme = useMemo(() => createElementsTheme(theme), [theme]);
    return (
        <AppThemeContext value={theme}>
            <ThemeProvider theme={elementsTheme}>{children}</ThemeProvider>
        </AppThemeContext>
    );
}
