import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {QueryScreen} from '../../../components/feedback/QueryScreen';
import {SkeletonCards} from '../../../components/feedback/SkeletonCards';
import type {Order} from '../../../definitions/api';
import type {QueryState} from '../../../definitions/QueryState';
import type {ScreenParams} from '../../../definitions/screenParams';
import {isUnsettled} from '../../../entities/order';
import {getChargedCents} from '../../../entities/orderArrival';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {useOrderQuery} from '../../../hooks/useOrderQuery';
import {useTopBar} from '../../../hooks/useTopBar';
import {MyShareView} from '../MyShare/MyShareView';
import {SettleEditor} from './SettleEditor';

/** Becomes My Share after a settlement, also one whose response was lost, after a hand-over and after a cancellation. */
export function SettleScreen({orderId}: ScreenParams['Settle']): ReactElement {
    const userId = useCurrentUser().id;
    const query = useOrderQuery(orderId);
    const order = query.currentData;
    const isReadOnly = order && (order.ordererId !== userId || !isUnsettled(order.status));
    return isReadOnly ? <MyShareView orderId={orderId} query={query} /> : <SettleView query={query} />;
}

function SettleView({query}: {query: QueryState<Order>}): ReactElement {
    const {t} = useTranslation('settlement');
    const {formatAmount} = useFormatters();
    const {status = 'delivered', items} = query.currentData ?? {};
    const mode = status === 'delivered' ? 'settle' : 'fees';
    useTopBar({
        title: t(`${mode}.title`),
        subtitle: items && t(`${mode}.subtitle`, {amount: formatAmount(getChargedCents(items))}),
    });
    return (
        <QueryScreen query={query} skeleton={<SkeletonCards count={3} />}>
            {order => <SettleEditor order={order} error={query.error} />}
        </QueryScreen>
    );
}
