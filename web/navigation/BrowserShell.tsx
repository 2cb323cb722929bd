import {type ReactElement, useEffect, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsTwoColumn} from '../../src/navigation/detailColumn';
import {activeDialog, activeSnackbar, closeDialog} from '../../src/navigation/overlays';
import {STACK_ROOT_ROUTES} from '../../src/navigation/roots';
import {DialogView} from '../../src/navigation/views/DialogView';
import {LaunchView} from '../../src/navigation/views/LaunchView';
import {SnackbarView} from '../../src/navigation/views/SnackbarView';
import {useAppTheme} from '../../src/styles/useAppTheme';
import {createLayerCommands, rootCommands} from './browserCommands';
import {BrowserScreen} from './BrowserScreen';
import {BrowserTabs} from './BrowserTabs';
import {Layer} from './Layer';
import {type NavigationState, navigationState} from './navigationState';

function Root({state, isVisible}: {state: NavigationState; isVisible: boolean}): ReactElement {
    const {rootName} = state;
    switch (rootName) {
        case 'loading':
            return <LaunchView />;
        case 'main':
            return <BrowserTabs state={state} isVisible={isVisible} />;
        default:
            return (
                <BrowserScreen
                    key={rootName}
                    entry={{id: rootName, route: STACK_ROOT_ROUTES[rootName], presentation: 'push'}}
                    commands={rootCommands}
                    isVisible={isVisible}
                    canClose={false}
                />
            );
    }
}

export function BrowserShell(): ReactElement {
    const {colors, colorScheme} = useAppTheme();
    const {language} = useTranslation().i18n;
    const isTwoColumn = useIsTwoColumn();
    const state = useSyncExternalStore(navigationState.subscribe, navigationState.getValue);
    const dialog = useSyncExternalStore(activeDialog.subscribe, activeDialog.getValue);
    const snackbar = useSyncExternalStore(activeSnackbar.subscribe, activeSnackbar.getValue);

    useEffect(() => {
        document.documentElement.lang = language;
    }, [language]);

    const {layers} = state;
    const topOpaqueIndex = layers.findLastIndex(
        ({presentation}) => presentation === 'push' || (presentation === 'modal' && !isTwoColumn),
    );

    return (
        <main className="layer" style={{backgroundColor: colors.background, colorScheme}}>
            <meta name="theme-color" content={colors.topBar} />
            <Layer isVisible={topOpaqueIndex === -1} isCovered={dialog !== undefined || layers.length > 0}>
                <Root state={state} isVisible={topOpaqueIndex === -1} />
            </Layer>
            {layers.map((layer, index) => (
                <BrowserScreen
                    key={layer.id}
                    entry={layer}
                    commands={createLayerCommands(layer)}
                    isVisible={index >= topOpaqueIndex}
                    isCovered={dialog !== undefined || index < layers.length - 1}
                    canClose
                />
            ))}
            {snackbar && <SnackbarView key={snackbar.id} snackbar={snackbar} />}
            {dialog && (
                <Layer key={dialog.id} managesFocus onEscape={() => closeDialog(false)}>
                    <DialogView dialog={dialog} />
                </Layer>
            )}
        </main>
    );
}
