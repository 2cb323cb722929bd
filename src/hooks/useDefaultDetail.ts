import {useEffect, useLayoutEffect} from 'react';

import type {Route} from '../definitions/Route';
import {useLatestRef} from './useLatestRef';
import {useScreenContext} from './useScreenContext';

/**
 * Names what a tab's second column shows until `openDetail` fills it. `route` needs no memoization.
 * Returns the route in that column, so that the list can mark its row; undefined in a one-column layout.
 */
export function useDefaultDetail(route: Route | undefined): Route | undefined {
    const {detailColumn} = useScreenContext();
    const setDefaultRoute = detailColumn?.setDefaultRoute;
    const routeRef = useLatestRef(route);
    const serializedRoute = JSON.stringify(route);

    useLayoutEffect(() => setDefaultRoute?.(routeRef.current), [routeRef, serializedRoute, setDefaultRoute]);
    useEffect(() => () => setDefaultRoute?.(undefined), [setDefaultRoute]);

    return detailColumn?.route;
}
