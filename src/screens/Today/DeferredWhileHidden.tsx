import {type PropsWithChildren, type ReactNode, useDeferredValue} from 'react';

import {useScreenContext} from '../../hooks/useScreenContext';

/** While its screen is hidden, renders new `children` at a low priority, so that the visible screen responds first. */
export function DeferredWhileHidden({children}: PropsWithChildren): ReactNode {
    const deferredChildren = useDeferredValue(children);
    return useScreenContext().isVisible ? children : deferredChildren;
}
