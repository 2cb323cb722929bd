import {useLayoutEffect} from 'react';

import type {TopBar} from '../definitions/TopBar';
import {useLatestRef} from './useLatestRef';
import {useScreenContext} from './useScreenContext';

/** Sets the screen's title and buttons. `topBar` needs no memoization. */
export function useTopBar(topBar: TopBar): void {
    const {setTopBar} = useScreenContext();
    const topBarRef = useLatestRef(topBar);
    // JSON omits the handlers, so the native bar is redrawn only when its appearance changes.
    const serializedTopBar = JSON.stringify(topBar);

    useLayoutEffect(() => {
        const {leftButton, rightButtons, ...titles} = topBarRef.current;
        setTopBar?.({
            ...titles,
            leftButton: leftButton && {...leftButton, onPress: () => topBarRef.current.leftButton?.onPress()},
            rightButtons: rightButtons?.map((button, index) => ({
                ...button,
                onPress: () => topBarRef.current.rightButtons?.[index]?.onPress(),
            })),
        });
    }, [serializedTopBar, setTopBar, topBarRef]);
}
