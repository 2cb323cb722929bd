import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';

import type {ButtonProps} from '../components/buttons/LabeledButton';
import type {Order} from '../definitions/api';
import {getBalanceCents, isPayable} from '../entities/ledger';
import {api} from '../services/api/api';
import {useCurrentUser} from './useCurrentUser';
import {useFormatters} from './useFormatters';
import {useNavigator} from './useNavigator';
import {useUserNames} from './useUserNames';

/** After settlement, a member pays their net debt to the orderer, who collects. Undefined once that is done. */
export function usePaymentAction(order: Order): ButtonProps | undefined {
    const {t} = useTranslation('today');
    const {formatAmount} = useFormatters();
    const {getName} = useUserNames(order.users);
    const navigator = useNavigator();
    const ownId = useCurrentUser().id;
    const {groupId, ordererId, status} = order;
    const {currentData: ledger} = api.endpoints.getBalances.useQuery(status === 'settled' ? {groupId} : skipToken);
    if (!ledger || !ordererId) {
        return undefined;
    }
    if (isPayable(ledger, ordererId)) {
        return {
            title: t('order.pay', {name: getName(ordererId)}),
            amount: formatAmount(-getBalanceCents(ledger, ordererId)),
            onPress: () => navigator.showModal('Pay', {userId: ordererId}),
        };
    }
    if (ordererId === ownId && order.shares.some(({userId}) => getBalanceCents(ledger, userId) > 0)) {
        return {icon: 'wallet', title: t('order.collectPayments'), onPress: () => navigator.selectTab('Ledger')};
    }
    return undefined;
}
