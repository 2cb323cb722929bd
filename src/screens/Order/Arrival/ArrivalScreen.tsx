import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {ConnectionBanner} from '../../../components/feedback/ConnectionBanner';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {QueryScreen} from '../../../components/feedback/QueryScreen';
import {SkeletonCards} from '../../../components/feedback/SkeletonCards';
import {SkeletonRows} from '../../../components/feedback/SkeletonRows';
import {CardRow} from '../../../components/layout/CardRow';
import {Screen} from '../../../components/layout/Screen';
import {ScreenList} from '../../../components/layout/ScreenList';
import type {Order, OrderItem} from '../../../definitions/api';
import type {QueryState} from '../../../definitions/QueryState';
import type {ScreenParams} from '../../../definitions/screenParams';
import {groupByOwner} from '../../../entities/order';
import {canCheckItem} from '../../../entities/orderArrival';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useLatestRef} from '../../../hooks/useLatestRef';
import {useNavigator} from '../../../hooks/useNavigator';
import {useOrderQuery} from '../../../hooks/useOrderQuery';
import {useTopBar} from '../../../hooks/useTopBar';
import {useUserNames} from '../../../hooks/useUserNames';
import {ArrivalProgressCard} from './ArrivalProgressCard';
import {ArrivalRow} from './ArrivalRow';
import {ArrivalSummary} from './ArrivalSummary';
import {useArrivalCheck} from './useArrivalCheck';
import {useArrivalFooter} from './useArrivalFooter';

export function ArrivalScreen({orderId, isOpenedFromSettle = false}: ScreenParams['Arrival']): ReactElement {
    const {t} = useTranslation('arrival');
    const query = useOrderQuery(orderId);
    useTopBar({title: t('title'), subtitle: query.currentData?.restaurant.name});
    const skeleton = (
        <>
            <SkeletonCards count={1} />
            <SkeletonRows leading="avatar" />
        </>
    );
    return (
        <QueryScreen query={query} skeleton={skeleton}>
            {order =>
                order.status === 'delivered' || order.status === 'settled' ? (
                    <ArrivalList serverOrder={order} query={query} isOpenedFromSettle={isOpenedFromSettle} />
                ) : (
                    <UndeliveredNotice order={order} />
                )
            }
        </QueryScreen>
    );
}

interface ArrivalListProps {
    serverOrder: Order;
    query: QueryState<Order>;
    isOpenedFromSettle: boolean;
}

function ArrivalList({serverOrder, query, isOpenedFromSettle}: ArrivalListProps): ReactElement {
    const userId = useCurrentUser().id;
    const arrivalCheck = useArrivalCheck(serverOrder);
    const {order, setArrival} = arrivalCheck;
    const footerProps = useArrivalFooter(arrivalCheck, isOpenedFromSettle);
    const userNames = useUserNames(order.users);
    const items = groupByOwner(order.items, userId).flat();
    const lastIndex = items.length - 1;
    const {status, ordererId} = order;
    const setArrivalRef = useLatestRef(setArrival);
    // Keeps its identity when an item changes, so that a check renders only its own row.
    const renderRow = useCallback(
        ({item, index}: {item: OrderItem; index: number}) => (
            <CardRow isFirst={index === 0} isLast={index === lastIndex}>
                <ArrivalRow
                    item={item}
                    userNames={userNames}
                    onChange={
                        canCheckItem({status, ordererId}, item, userId)
                            ? arrival => setArrivalRef.current(arrival)
                            : undefined
                    }
                />
            </CardRow>
        ),
        [lastIndex, ordererId, setArrivalRef, status, userId, userNames],
    );
    return (
        <Screen scroll={false} {...footerProps}>
            <ScreenList
                data={items}
                keyExtractor={({id}) => id}
                onRefresh={query.refetch}
                ListHeaderComponent={
                    <>
                        <ConnectionBanner error={query.error} />
                        <ArrivalProgressCard order={order} />
                    </>
                }
                ListFooterComponent={<ArrivalSummary order={order} />}
                renderItem={renderRow}
            />
        </Screen>
    );
}

function UndeliveredNotice({order}: {order: Order}): ReactElement {
    const {t} = useTranslation(['arrival', 'order']);
    const navigator = useNavigator();
    const key = order.status === 'cancelled' ? 'order:summary.cancelled' : 'notDelivered';
    return (
        <Screen
            footer={
                <PrimaryButton
                    title={t('order:steps.viewOrder')}
                    onPress={() => navigator.replace('Order', {orderId: order.id})}
                />
            }>
            <EmptyState illustration="noLunch" title={t(`${key}.title`)} message={t(`${key}.message`)} />
        </Screen>
    );
}
