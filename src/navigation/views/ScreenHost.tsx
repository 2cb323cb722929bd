import {createElement, type FunctionComponent, memo, type ReactElement, useCallback, useMemo} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import type {Route} from '../../definitions/Route';
import type {TopBar} from '../../definitions/TopBar';
import {ScreenVisibilityContext} from '../../hooks/useIsScreenVisible';
import {useLatestRef} from '../../hooks/useLatestRef';
import {usePlatform} from '../../hooks/usePlatform';
import {type DetailColumn, ScreenContext} from '../../hooks/useScreenContext';
import {createNavigator} from '../createNavigator';
import {screenRegistry} from '../registry';
import type {StackCommands} from '../StackCommands';
import {addUnsavedChanges} from '../unsavedChanges';
import {CrashScreen, CrashSheet} from './crashViews';

interface ScreenHostProps {
    screenId: string;
    route: Route;
    commands: StackCommands;
    isVisible: boolean;
    hasTabBar?: boolean;
    detailColumn?: DetailColumn;
    /** Undefined for a sheet, which has no top bar. */
    setTopBar?: (topBar: TopBar) => void;
}

const RouteView = memo(({route}: {route: Route}) => {
    // The registry and `Route` are both typed by screen name, which TypeScript cannot correlate across two unions.
    const component = screenRegistry[route.name].getComponent() as FunctionComponent<object>;
    return createElement(component, route.params);
});

/** Renders one screen with its navigation context and an error boundary. */
export function ScreenHost(props: ScreenHostProps): ReactElement {
    const {screenId, route, commands, isVisible, hasTabBar = false, detailColumn, setTopBar} = props;
    const {crashReporter} = usePlatform();
    const commandsRef = useLatestRef(commands);
    const navigator = useMemo(() => createNavigator(screenId, () => commandsRef.current), [commandsRef, screenId]);
    const registerUnsavedChanges = useCallback(() => addUnsavedChanges(screenId), [screenId]);
    const context = useMemo(
        () => ({navigator, hasTabBar, detailColumn, setTopBar, registerUnsavedChanges}),
        [navigator, hasTabBar, detailColumn, setTopBar, registerUnsavedChanges],
    );

    return (
        <ScreenContext value={context}>
            <ScreenVisibilityContext value={isVisible}>
                <ErrorBoundary
                    FallbackComponent={setTopBar ? CrashScreen : CrashSheet}
                    onError={error =>
                        crashReporter.recordError(error instanceof Error ? error : new Error(String(error)))
                    }>
                    <RouteView route={route} />
                </ErrorBoundary>
            </ScreenVisibilityContext>
        </ScreenContext>
    );
}
