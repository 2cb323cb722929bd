import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {Banner} from '../../../components/feedback/Banner';
import {ConnectionBanner} from '../../../components/feedback/ConnectionBanner';
import {Screen} from '../../../components/layout/Screen';
import type {Order} from '../../../definitions/api';
import type {QueryState} from '../../../definitions/QueryState';
import {isShareOutdated} from '../../../entities/shareLines';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigator} from '../../../hooks/useNavigator';
import {OrdererSection} from './OrdererSection';
import {ReceiptCard} from './ReceiptCard';

export function EstimatedShare({order, query}: {order: Order; query: QueryState<Order>}): ReactElement {
    const {t} = useTranslation('settlement');
    const userId = useCurrentUser().id;
    const isOutdated = isShareOutdated(order, userId);
    const isOrderer = order.ordererId === userId;
    return (
        <Screen onRefresh={query.refetch} footer={isOrderer && <OpenSettleButton order={order} />}>
            <ConnectionBanner error={query.error} />
            <ReceiptCard order={order} userId={userId} totalLabel={t('myShare.soFar')} isOutdated={isOutdated} />
            <Banner message={t('myShare.estimateNotice')} />
            {isOrderer && !isOutdated && <OrdererSection order={order} />}
        </Screen>
    );
}

function OpenSettleButton({order: {id: orderId, status}}: {order: Order}): ReactElement {
    const {t} = useTranslation('settlement');
    const navigator = useNavigator();
    // A settlement ends on this screen again, so it is replaced; saving the fees returns to it.
    return status === 'delivered' ? (
        <PrimaryButton icon="euro" title={t('settle.open')} onPress={() => navigator.replace('Settle', {orderId})} />
    ) : (
        <PrimaryButton icon="pencil" title={t('fees.edit')} onPress={() => navigator.push('Settle', {orderId})} />
    );
}
