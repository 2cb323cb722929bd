import {createContext, useContext} from 'react';

import type {AppNavigator} from '../definitions/AppNavigator';
import type {Route} from '../definitions/Route';
import type {TopBar} from '../definitions/TopBar';

export interface DetailColumn {
    /** The route at the bottom of the second column, while two columns show. */
    route: Route | undefined;
    hasPrimaryButton: boolean;
    setDefaultRoute: (route: Route | undefined) => void;
}

interface ScreenContextValue {
    navigator: AppNavigator;
    hasTabBar: boolean;
    /** Defined for tab roots only. */
    detailColumn?: DetailColumn;
    /** Undefined for sheets. */
    setTopBar?: (topBar: TopBar) => void;
    /** Marks the screen as having unsaved changes, until the returned function is called. */
    registerUnsavedChanges: () => () => void;
}

/** What the phone's or the browser's navigation provides to one screen. */
export const ScreenContext = createContext<ScreenContextValue | undefined>(undefined);

export function useScreenContext(): ScreenContextValue {
    const context = useContext(ScreenContext);
    if (!context) {
        throw new Error('ScreenContext is undefined: navigation hooks must be called inside a registered screen.');
    }
    return context;
}
