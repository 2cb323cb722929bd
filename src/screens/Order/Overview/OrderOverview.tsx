import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/feedback/EmptyState';
import {IconLabel} from '../../../components/IconLabel';
import {CardRow} from '../../../components/layout/CardRow';
import {ScreenList} from '../../../components/layout/ScreenList';
import type {RefreshHandler} from '../../../components/layout/useRefreshControl';
import type {Order, OrderItem} from '../../../definitions/api';
import type {NonEmptyArray} from '../../../entities/groupBy';
import {groupByOwner, isUnplaced, isUnsettled} from '../../../entities/order';
import {groupByDish} from '../../../entities/orderText';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigator} from '../../../hooks/useNavigator';
import {useOrderStatus} from '../../../hooks/useOrderStatus';
import {DishRow} from './DishRow';
import {MemberItemsCard} from './MemberItemsCard';
import {ModeSettings} from './ModeSettings';
import {OrdererTools} from './OrdererTools';
import {OrderTextCard} from './OrderTextCard';
import {StatusCard} from './StatusCard';
import {TotalsCard} from './TotalsCard';
import {WaitingMembers} from './WaitingMembers';

interface OrderOverviewProps {
    order: Order;
    grouping: 'members' | 'dishes';
    notices: ReactNode;
    onRefresh: RefreshHandler;
}

/** The whole order, by person or by dish. */
export function OrderOverview({order, grouping, notices, onRefresh}: OrderOverviewProps): ReactElement {
    const {t} = useTranslation('order');
    const navigator = useNavigator();
    const userId = useCurrentUser().id;
    const status = useOrderStatus(order);
    const canEdit = order.ordererId === userId && isUnsettled(status);
    const isByDish = grouping === 'dishes';
    const groups = isByDish ? groupByDish(order.items) : groupByOwner(order.items, userId);

    function renderGroup(items: NonEmptyArray<OrderItem>, index: number): ReactElement {
        if (!isByDish) {
            return <MemberItemsCard order={order} items={items} canEdit={canEdit} isFirst={index === 0} />;
        }
        const correctPrice = (): void =>
            navigator.showSheet('OrderItemPrice', {orderId: order.id, itemIds: items.map(({id}) => id)});
        return (
            <CardRow isFirst={index === 0} isLast={index === groups.length - 1}>
                <DishRow order={order} items={items} onPress={canEdit ? correctPrice : undefined} />
            </CardRow>
        );
    }

    return (
        <ScreenList
            key={grouping}
            data={groups}
            keyExtractor={([item]) => item.id}
            onRefresh={onRefresh}
            renderItem={({item, index}) => renderGroup(item, index)}
            ListHeaderComponent={
                <>
                    {notices}
                    {status !== 'collecting' && <StatusCard order={order} status={status} />}
                    {canEdit && isUnplaced(status) && <TotalsCard order={order} />}
                    {canEdit && status !== 'delivered' && <ModeSettings order={order} />}
                </>
            }
            ListEmptyComponent={
                status === 'collecting' ? (
                    <EmptyState
                        compact
                        illustration="noLunch"
                        title={t('overview.empty.title')}
                        message={t('overview.empty.message')}
                    />
                ) : (
                    <EmptyState compact illustration="noLunch" title={t('overview.closedEmpty')} />
                )
            }
            ListFooterComponent={canEdit ? <OrdererSections order={order} isByDish={isByDish} /> : null}
        />
    );
}

function OrdererSections({order, isByDish}: {order: Order; isByDish: boolean}): ReactElement {
    const {t} = useTranslation('order');
    const status = useOrderStatus(order);
    const hasDishRows = isByDish && order.items.length > 0;
    return (
        <>
            {hasDishRows && <IconLabel icon="info" text={t('price.tapHint')} />}
            {status === 'collecting' && <WaitingMembers order={order} />}
            {hasDishRows && isUnplaced(status) && <OrderTextCard order={order} />}
            <OrdererTools order={order} />
        </>
    );
}
