import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/feedback/Banner';
import {ConnectionBanner} from '../../../components/feedback/ConnectionBanner';
import {Screen} from '../../../components/layout/Screen';
import {PayButton} from '../../../components/money/PayButton';
import {PaymentDetailsPrompt} from '../../../components/money/PaymentDetailsPrompt';
import {RequestPaymentButton} from '../../../components/money/RequestPaymentButton';
import type {Balances, Order} from '../../../definitions/api';
import type {QueryState} from '../../../definitions/QueryState';
import {calculateBill} from '../../../entities/bill';
import {getBalanceCents, isPayable, listRequestableBalances} from '../../../entities/ledger';
import {listShareUserIds} from '../../../entities/shareLines';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {useUserNames} from '../../../hooks/useUserNames';
import {api} from '../../../services/api/api';
import {OrdererSection} from './OrdererSection';
import {PairBalanceSection} from './PairBalanceSection';
import {ReceiptCard} from './ReceiptCard';

interface SettledShareProps {
    order: Order;
    ordererId: string;
    query: QueryState<Order>;
}

export function SettledShare({order, ordererId, query}: SettledShareProps): ReactElement {
    const {t} = useTranslation('settlement');
    const userId = useCurrentUser().id;
    const names = useUserNames(order.users);
    const {currentData: ledger, error, refetch} = api.endpoints.getBalances.useQuery({groupId: order.groupId});
    const isOrderer = userId === ordererId;
    // After a hand-over, the orderer owes the member who paid the restaurant.
    const payerDebtorIds = userId === order.paidById ? [ordererId] : [];
    const debtorIds = isOrderer ? listShareUserIds(order, order.shares) : payerDebtorIds;
    const creditorId = isOrderer ? order.paidById : ordererId;
    const isOwedMoney = ledger && debtorIds.some(debtorId => getBalanceCents(ledger, debtorId) > 0);

    function renderAction(balances: Balances): ReactElement | undefined {
        const debts = listRequestableBalances(balances).filter(balance => debtorIds.includes(balance.userId));
        if (debts.length > 0) {
            return <RequestPaymentButton groupId={order.groupId} balances={debts} names={names} />;
        }
        if (!creditorId || !isPayable(balances, creditorId)) {
            return undefined;
        }
        const debtCents = -getBalanceCents(balances, creditorId);
        return <PayButton creditorId={creditorId} name={names.getName(creditorId)} debtCents={debtCents} />;
    }

    return (
        <Screen onRefresh={() => Promise.all([query.refetch(), refetch()])} footer={ledger && renderAction(ledger)}>
            <ConnectionBanner error={query.error ?? error} />
            {isOwedMoney && <PaymentDetailsPrompt />}
            <ReceiptCard order={order} userId={userId} totalLabel={t('myShare.title')} />
            <DifferenceExplanation order={order} ordererName={names.getName(ordererId)} isOrderer={isOrderer} />
            {isOrderer && <OrdererSection order={order} ledger={ledger} />}
            {!isOrderer && ledger && <PairBalanceSection order={order} ordererId={ordererId} ledger={ledger} />}
        </Screen>
    );
}

interface DifferenceExplanationProps {
    order: Order;
    ordererName: string;
    isOrderer: boolean;
}

function DifferenceExplanation({order, ordererName, isOrderer}: DifferenceExplanationProps): ReactElement | null {
    const {t} = useTranslation('settlement');
    const {formatAmount} = useFormatters();
    const {differenceCents} = calculateBill(order.items, order);
    if (order.diffMode !== 'explain' || differenceCents === 0) {
        return null;
    }
    const title = t(`explanation.${differenceCents > 0 ? 'higher' : 'lower'}.${isOrderer ? 'self' : 'member'}`, {
        name: ordererName,
        amount: formatAmount(Math.abs(differenceCents)),
    });
    return <Banner icon="message-square-quote" title={title} message={order.diffNote ?? undefined} />;
}
