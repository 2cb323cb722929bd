import {useState} from 'react';

import type {Today} from '../../definitions/api';
import type {Route} from '../../definitions/Route';
import {findDefaultLunch, isPoll, listLunches, type Lunch} from '../../entities/lunch';
import {hasIncomingHandover} from '../../entities/orderMember';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useDefaultDetail} from '../../hooks/useDefaultDetail';
import {useNavigator} from '../../hooks/useNavigator';

interface LunchSelection {
    lunches: Lunch[];
    lunch: Lunch | undefined;
    /** True while a second column shows `lunch`. */
    isInDetailColumn: boolean;
    /** True while a second column shows the next step of `lunch` in its own footer. */
    hasDetailAction: boolean;
    selectLunch: (lunchId: string) => void;
}

function getRoute(lunch: Lunch): Route {
    return isPoll(lunch) ? {name: 'Poll'} : {name: 'Order', params: {orderId: lunch.id}};
}

function isLunchRoute(route: Route | undefined, lunch: Lunch): boolean {
    return isPoll(lunch) ? route?.name === 'Poll' : route?.name === 'Order' && route.params.orderId === lunch.id;
}

function isStepRoute(route: Route | undefined, lunch: Lunch | undefined): boolean {
    if (!route || !lunch || isPoll(lunch)) {
        return false;
    }
    const {name, params} = route;
    const hasFooter = name === 'Arrival' || name === 'Settle' || (name === 'MyShare' && lunch.status === 'settled');
    return hasFooter && params.orderId === lunch.id;
}

/**
 * The selection returns to the default only when a lunch or a hand-over offer appears or disappears. Other changes,
 * such as an opt-out, must not replace the lunch that the user is looking at.
 */
export function useLunchSelection(today: Today): LunchSelection {
    const navigator = useNavigator();
    const userId = useCurrentUser().id;
    const lunches = listLunches(today, userId);
    const offeredOrders = today.orders.filter(order => hasIncomingHandover(order, userId));
    const resetKey = [...lunches, ...offeredOrders].map(({id}) => id).join();
    const defaultSelection = {resetKey, lunchId: findDefaultLunch(today, userId)?.id};
    const [selection, setSelection] = useState(defaultSelection);
    if (selection.resetKey !== resetKey) {
        setSelection(defaultSelection);
    }
    const lunch = lunches.find(({id}) => id === selection.lunchId);
    const detailRoute = useDefaultDetail(lunch && getRoute(lunch));

    function selectLunch(lunchId: string): void {
        setSelection({resetKey, lunchId});
        if (detailRoute && lunchId === today.poll?.id) {
            navigator.openDetail('Poll');
        } else if (detailRoute) {
            navigator.openDetail('Order', {orderId: lunchId});
        }
    }

    const isInDetailColumn = lunch !== undefined && isLunchRoute(detailRoute, lunch);
    const hasDetailAction = isInDetailColumn || isStepRoute(detailRoute, lunch);
    return {lunches, lunch, isInDetailColumn, hasDetailAction, selectLunch};
}
