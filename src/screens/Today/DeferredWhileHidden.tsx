import {type PropsWithChildren, type ReactNode, useContext, useDeferredValue} from 'react';

import {ScreenVisibilityContext} from '../../hooks/useIsScreenVisible';

/** While its screen is hidden, renders new `children` at a low priority, so that the visible screen responds first. */
export function DeferredWhileHidden({children}: PropsWithChildren): ReactNode {
    const deferredChildren = useDeferredValue(children);
    return useContext(ScreenVisibilityContext) ? children : deferredChildren;
}
