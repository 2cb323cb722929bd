import {useEffect, useState} from 'react';

import type {Order} from '../definitions/api';
import {openLink} from '../services/links/openLink';
import {selectAccessibleGroups} from '../store/selectors';
import {useAppSelector} from './useAppSelector';
import {useCurrentGroup} from './useCurrentGroup';

/**
 * Reopens `order` in its own group if it was opened in another, as by an address copied from the browser. Its screens
 * take the delivery address, the members and the balances from the current group.
 */
export function useSwitchToOrderGroup(order: Order | undefined): void {
    // The group at mount, so that a screen which is still closing does not undo the user's own switch.
    const [initialGroupId] = useState(useCurrentGroup().id);
    const isAccessible = useAppSelector(state => selectAccessibleGroups(state).some(({id}) => id === order?.groupId));
    const link =
        order && isAccessible && order.groupId !== initialGroupId && `/orders/${order.id}?groupId=${order.groupId}`;
    useEffect(() => {
        if (link) {
            openLink(link);
        }
    }, [link]);
}
