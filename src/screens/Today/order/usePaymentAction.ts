import {useTranslation} from 'react-i18next';

import type {ButtonProps} from '../../../components/buttons/LabeledButton';
import type {Order} from '../../../definitions/api';
import {findShare} from '../../../entities/order';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNavigator} from '../../../hooks/useNavigator';
import {useUserNames} from '../../../hooks/useUserNames';
import {api} from '../../../services/api/api';

/** After settlement, a member pays their net debt to the orderer, who collects. Undefined once that is done. */
export function usePaymentAction(order: Order): ButtonProps | undefined {
    const {t} = useTranslation('today');
    const {formatAmount} = useFormatters();
    const {getName} = useUserNames(order.users);
    const navigator = useNavigator();
    const ownId = useCurrentUser().id;
    const {groupId, ordererId, status} = order;
    const {currentData} = api.endpoints.getBalances.useQuery({groupId}, {skip: status !== 'settled'});
    if (!currentData) {
        return undefined;
    }
    const {balances, paymentRequests} = currentData;
    if (ordererId === ownId && balances.some(({userId, amountCents}) => amountCents > 0 && findShare(order, userId))) {
        return {icon: 'wallet', title: t('order.collectPayments'), onPress: () => navigator.selectTab('Ledger')};
    }
    const debt = balances.find(({userId, amountCents}) => userId === ordererId && amountCents < 0);
    const isMarkedPaid = paymentRequests.some(
        request => request.creditorId === ordererId && request.status === 'marked_paid',
    );
    if (!debt || isMarkedPaid) {
        return undefined;
    }
    return {
        title: t('order.pay', {name: getName(debt.userId)}),
        amount: formatAmount(-debt.amountCents),
        onPress: () => navigator.showModal('Pay', {userId: debt.userId}),
    };
}
