import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {ConnectionBanner} from '../../components/feedback/ConnectionBanner';
import {CardRow} from '../../components/layout/CardRow';
import {ListCard} from '../../components/layout/ListCard';
import {ListItem} from '../../components/layout/ListItem';
import {Screen} from '../../components/layout/Screen';
import {ScreenList} from '../../components/layout/ScreenList';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {PayButton} from '../../components/money/PayButton';
import {PaymentDetailsPrompt} from '../../components/money/PaymentDetailsPrompt';
import {RequestPaymentButton} from '../../components/money/RequestPaymentButton';
import type {Balances} from '../../definitions/api';
import type {QueryState} from '../../definitions/QueryState';
import {findNextDebt, listCounterparts, listRequestableBalances, listRequestsAwaitingUser} from '../../entities/ledger';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNavigator} from '../../hooks/useNavigator';
import {type UserNames, useUserNames} from '../../hooks/useUserNames';
import {BalanceRow} from './BalanceRow';
import {LedgerTotals} from './LedgerTotals';
import {PaymentRequestRow} from './PaymentRequestRow';
import {SpendingChart} from './SpendingChart';
import {UnsettledOrders} from './UnsettledOrders';

interface BalanceListProps {
    ledger: Balances;
    query: QueryState<unknown>;
    selectedUserId?: string;
}

export function BalanceList({ledger, query, selectedUserId}: BalanceListProps): ReactElement {
    const groupId = useCurrentGroup().id;
    const names = useUserNames(useMemo(() => listCounterparts(ledger), [ledger]));
    const debt = findNextDebt(ledger);
    const requestableBalances = listRequestableBalances(ledger);
    const payButton = debt && (
        <PayButton creditorId={debt.userId} name={names.getName(debt.userId)} debtCents={-debt.amountCents} />
    );
    const requestButton = requestableBalances.length > 0 && (
        <RequestPaymentButton
            groupId={groupId}
            balances={requestableBalances}
            names={names}
            secondary={debt !== undefined}
        />
    );
    // The creditor's profile in the second column has the same button.
    const isCreditorSelected = debt !== undefined && debt.userId === selectedUserId;
    return (
        <Screen scroll={false} footer={!isCreditorSelected && (payButton ?? requestButton)}>
            <ScreenList
                data={ledger.balances}
                keyExtractor={({userId}) => userId}
                onRefresh={query.refetch}
                ListHeaderComponent={<ListHeader ledger={ledger} names={names} error={query.error} />}
                renderItem={({item, index}) => (
                    <CardRow isFirst={index === 0} isLast={index === ledger.balances.length - 1}>
                        <BalanceRow
                            balance={item}
                            ledger={ledger}
                            names={names}
                            isSelected={item.userId === selectedUserId}
                        />
                    </CardRow>
                )}
                ListFooterComponent={
                    <>
                        {payButton && requestButton}
                        <SpendingChart />
                        <LedgerLinks />
                    </>
                }
            />
        </Screen>
    );
}

function ListHeader({ledger, names, error}: {ledger: Balances; names: UserNames; error: unknown}): ReactElement {
    const {t} = useTranslation('ledger');
    const group = useCurrentGroup();
    const requests = listRequestsAwaitingUser(ledger.paymentRequests, useCurrentUser().id);
    return (
        <>
            <ConnectionBanner error={error} />
            <LedgerTotals balances={ledger.balances} />
            {requests.length > 0 && (
                <>
                    <SectionHeader title={t('requests.title')} />
                    <ListCard>
                        {requests.map(request => (
                            <PaymentRequestRow key={request.id} request={request} names={names} />
                        ))}
                    </ListCard>
                </>
            )}
            {ledger.balances.some(({amountCents}) => amountCents > 0) && <PaymentDetailsPrompt />}
            {group.status !== 'active' && <UnsettledOrders groupId={group.id} />}
            <SectionHeader title={t('balances.title')} />
        </>
    );
}

function LedgerLinks(): ReactElement {
    const {t} = useTranslation('ledger');
    const navigator = useNavigator();
    return (
        <ListCard>
            <ListItem icon="utensils" title={t('pastLunches')} onPress={() => navigator.openDetail('OrderHistory')} />
            <ListItem
                icon="landmark"
                title={t('details.title')}
                onPress={() => navigator.showModal('PaymentDetails')}
            />
        </ListCard>
    );
}
