import {createContext, useContext} from 'react';

import {selectIsLocked} from '../store/lockSelectors';
import {useAppSelector} from './useAppSelector';
import {useIsInForeground} from './useIsInForeground';

/** Separate from `ScreenContext`, so that covering a screen does not render every component that navigates. */
export const ScreenVisibilityContext = createContext(false);

/** False behind another screen or the lock, in an unselected tab, and while the app is in the background. */
export function useIsScreenVisible(): boolean {
    const isVisible = useContext(ScreenVisibilityContext);
    const isInForeground = useIsInForeground();
    const isLocked = useAppSelector(selectIsLocked);
    return isVisible && isInForeground && !isLocked;
}
