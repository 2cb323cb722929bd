import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {Order} from '../../definitions/api';
import {buildOrderText} from '../../entities/orderText';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {selectServerToday} from '../../store/selectors';

export function useOrderText(order: Order): string {
    const {t} = useTranslation('order');
    const groupName = useCurrentGroup().name;
    const deliveryAddress = useAppSelector(state => selectServerToday(state)?.deliveryAddress ?? null);
    return useMemo(
        () => buildOrderText(order, {groupName, deliveryAddress}, t),
        [deliveryAddress, groupName, order, t],
    );
}
