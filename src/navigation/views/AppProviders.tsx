import type {PropsWithChildren, ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Provider} from 'react-redux';

import {useThemeName} from '../../hooks/useThemeName';
import {i18n} from '../../locales';
import type {PlatformAdapters} from '../../platform/PlatformAdapters';
import {PlatformProvider} from '../../platform/PlatformProvider';
import type {AppStore} from '../../store/createAppStore';
import {AppThemeProvider} from '../../styles/AppThemeProvider';

export interface AppDependencies {
    store: AppStore;
    adapters: PlatformAdapters;
}

function SelectedThemeProvider({children}: PropsWithChildren): ReactElement {
    return <AppThemeProvider themeName={useThemeName()}>{children}</AppThemeProvider>;
}

/** The contexts of every React root. Renders no view. */
export function AppProviders({store, adapters, children}: PropsWithChildren<AppDependencies>): ReactElement {
    return (
        <Provider store={store}>
            <PlatformProvider adapters={adapters}>
                <I18nextProvider i18n={i18n}>
                    <SelectedThemeProvider>{children}</SelectedThemeProvider>
                </I18nextProvider>
            </PlatformProvider>
        </Provider>
    );
}
