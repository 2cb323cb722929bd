import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {TabStrip} from '../../components/controls/TabStrip';
import {OutboxBanners} from '../../components/feedback/OutboxBanners';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import {SkeletonRows} from '../../components/feedback/SkeletonRows';
import {Screen} from '../../components/layout/Screen';
import {useHandoverBanner} from '../../components/order/HandoverBanner';
import {ItemChangeNotices} from '../../components/order/ItemChangeNotices';
import {NoOrdererBanner} from '../../components/order/NoOrdererBanner';
import {UnreadMessageCard} from '../../components/order/UnreadMessageCard';
import type {Order} from '../../definitions/api';
import type {QueryState} from '../../definitions/QueryState';
import type {ScreenParams} from '../../definitions/screenParams';
import type {OrderTab} from '../../definitions/screenParams/order';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useOrderQuery} from '../../hooks/useOrderQuery';
import {useOrderStatus} from '../../hooks/useOrderStatus';
import {useTopBar} from '../../hooks/useTopBar';
import {MenuFooter} from './Menu/MenuFooter';
import {OrderMenu} from './Menu/OrderMenu';
import {OrderTopBar} from './OrderTopBar';
import {OrderOverview} from './Overview/OrderOverview';
import {OverviewFooter} from './Overview/OverviewFooter';

export function OrderScreen({orderId, initialTab = 'menu'}: ScreenParams['Order']): ReactElement {
    const query = useOrderQuery(orderId);
    return (
        <>
            {query.currentData ? <OrderTopBar order={query.currentData} /> : <PlaceholderTopBar />}
            <QueryScreen query={query} skeleton={<SkeletonRows count={8} />}>
                {order => <OrderContent order={order} query={query} initialTab={initialTab} />}
            </QueryScreen>
        </>
    );
}

function PlaceholderTopBar(): null {
    const {t} = useTranslation('order');
    useTopBar({title: t('title')});
    return null;
}

/** The first tab is the default. */
function listTabs(isCollecting: boolean, isOrderer: boolean): [OrderTab, ...OrderTab[]] {
    if (isCollecting) {
        return isOrderer ? ['menu', 'members', 'dishes'] : ['menu'];
    }
    return isOrderer ? ['members', 'dishes'] : ['members'];
}

interface OrderContentProps {
    order: Order;
    query: QueryState<Order>;
    initialTab: OrderTab;
}

function OrderContent({order, query, initialTab}: OrderContentProps): ReactElement {
    const {t} = useTranslation('order');
    const isCollecting = useOrderStatus(order) === 'collecting';
    const tabs = listTabs(isCollecting, useCurrentUser().id === order.ordererId);
    const [selectedTab, setSelectedTab] = useState(initialTab);
    const tab = tabs.includes(selectedTab) ? selectedTab : tabs[0];
    const options = tabs.map(value => ({value, label: t(`tabs.${value}`)}));
    const handoverBanner = useHandoverBanner(order);
    const notices = (
        <>
            <OutboxBanners deadline={order.status === 'collecting' ? order.deadline : undefined} error={query.error} />
            {handoverBanner}
            {isCollecting && <NoOrdererBanner order={order} />}
            <UnreadMessageCard order={order} />
            <ItemChangeNotices order={order} />
        </>
    );
    return (
        <Screen
            scroll={false}
            header={
                tabs.length > 1 && (
                    <TabStrip label={t('tabs.label')} options={options} value={tab} onChange={setSelectedTab} />
                )
            }
            footer={
                tab === 'menu' ? (
                    <MenuFooter order={order} onReview={() => setSelectedTab('dishes')} />
                ) : (
                    <OverviewFooter order={order} />
                )
            }>
            {tab === 'menu' ? (
                <OrderMenu order={order} notices={notices} onRefresh={query.refetch} />
            ) : (
                <OrderOverview order={order} grouping={tab} notices={notices} onRefresh={query.refetch} />
            )}
        </Screen>
    );
}
