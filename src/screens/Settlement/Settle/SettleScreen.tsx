import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {QueryScreen} from '../../../components/feedback/QueryScreen';
import {SkeletonCards} from '../../../components/feedback/SkeletonCards';
import {SkeletonRows} from '../../../components/feedback/SkeletonRows';
import {Screen} from '../../../components/layout/Screen';
import type {ScreenParams} from '../../../definitions/screenParams';
import {isUnsettled} from '../../../entities/order';
import {getChargedCents} from '../../../entities/orderArrival';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsScreenVisible} from '../../../hooks/useIsScreenVisible';
import {useNavigator} from '../../../hooks/useNavigator';
import {useOrderQuery} from '../../../hooks/useOrderQuery';
import {useTopBar} from '../../../hooks/useTopBar';
import {SettleEditor} from './SettleEditor';

const skeleton = (
    <>
        <SkeletonCards count={1} />
        <SkeletonRows count={4} leading="avatar" />
    </>
);

export function SettleScreen({orderId}: ScreenParams['Settle']): ReactElement {
    const {t} = useTranslation('settlement');
    const {formatAmount} = useFormatters();
    const userId = useCurrentUser().id;
    const query = useOrderQuery(orderId);
    const {status = 'delivered', items} = query.currentData ?? {};
    const mode = status === 'delivered' || status === 'settled' ? 'settle' : 'fees';
    useTopBar({
        title: t(`${mode}.title`),
        subtitle: items && t(`${mode}.subtitle`, {amount: formatAmount(getChargedCents(items))}),
    });
    return (
        <QueryScreen query={query} skeleton={skeleton}>
            {order =>
                order.ordererId === userId && isUnsettled(order.status) ? (
                    <SettleEditor order={order} error={query.error} />
                ) : (
                    <MyShareRedirect orderId={orderId} />
                )
            }
        </QueryScreen>
    );
}

/** Follows a settlement, also one whose response was lost, as well as a hand-over or a cancellation. */
function MyShareRedirect({orderId}: {orderId: string}): ReactElement {
    const navigator = useNavigator();
    const isVisible = useIsScreenVisible();
    useEffect(() => {
        if (isVisible) {
            navigator.replace('MyShare', {orderId});
        }
    }, [isVisible, navigator, orderId]);
    return <Screen>{skeleton}</Screen>;
}
