import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/feedback/EmptyState';
import {QueryScreen} from '../../../components/feedback/QueryScreen';
import {Screen} from '../../../components/layout/Screen';
import type {Order} from '../../../definitions/api';
import type {QueryState} from '../../../definitions/QueryState';
import type {TopBarButton} from '../../../definitions/TopBar';
import {listUserCorrections} from '../../../entities/corrections';
import {isOrderMember} from '../../../entities/orderMember';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigator} from '../../../hooks/useNavigator';
import {useTopBar} from '../../../hooks/useTopBar';
import {EstimatedShare} from './EstimatedShare';
import {ReceiptSkeleton} from './ReceiptSkeleton';
import {SettledShare} from './SettledShare';
import {useReportButtons} from './useReportButtons';

export function MyShareView({orderId, query}: {orderId: string; query: QueryState<Order>}): ReactElement {
    const {t} = useTranslation('settlement');
    const navigator = useNavigator();
    const userId = useCurrentUser().id;
    const {currentData} = query;
    const hasReceipts = currentData && currentData.receipts.length > 0 && isOrderMember(currentData, userId);
    const receiptsButton: TopBarButton = {
        icon: 'receipt-text',
        label: t('receipts.title'),
        onPress: () => navigator.showModal('Receipts', {orderId}),
    };
    const reportButtons = useReportButtons(currentData);
    useTopBar({title: t('myShare.title'), rightButtons: [...reportButtons, ...(hasReceipts ? [receiptsButton] : [])]});
    return (
        <QueryScreen query={query} skeleton={<ReceiptSkeleton />}>
            {order => <MyShare order={order} query={query} />}
        </QueryScreen>
    );
}

function MyShare({order, query}: {order: Order; query: QueryState<Order>}): ReactElement {
    const {t} = useTranslation('settlement');
    const userId = useCurrentUser().id;
    const hasShare = isOrderMember(order, userId) || listUserCorrections(order, userId).length > 0;
    if (order.status === 'cancelled' || !hasShare) {
        const reason = order.status === 'cancelled' ? 'cancelled' : 'noShare';
        return (
            <Screen>
                <EmptyState
                    illustration="noLunch"
                    title={t(`myShare.${reason}.title`)}
                    message={t(`myShare.${reason}.message`)}
                />
            </Screen>
        );
    }
    return order.status === 'settled' && order.ordererId ? (
        <SettledShare order={order} ordererId={order.ordererId} query={query} />
    ) : (
        <EstimatedShare order={order} query={query} />
    );
}
