import {useContext} from 'react';

import {ScreenContext} from './useScreenContext';

/** True on a tab root and in its detail column, where the tab bar lies between the screen and the home bar. */
export function useHasTabBar(): boolean {
    return useContext(ScreenContext)?.hasTabBar ?? false;
}
