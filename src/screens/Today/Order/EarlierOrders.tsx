import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CompactButton} from '../../../components/buttons/CompactButton';
import {CuisineTile} from '../../../components/illustrations/CuisineTile';
import {CardSection} from '../../../components/layout/CardSection';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {Row} from '../../../components/layout/Row';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {HandoverBanner} from '../../../components/order/HandoverBanner';
import type {Order, Today} from '../../../definitions/api';
import {listEarlierOrders} from '../../../entities/lunch';
import type {TodayAction} from '../../../entities/todayAction';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNavigator} from '../../../hooks/useNavigator';
import {useOrderAction} from '../../../hooks/useOrderAction';
import {ReportMissingButton} from './ReportMissingButton';

interface EarlierOrdersProps {
    today: Today;
    pinnedAction: TodayAction | undefined;
}

export function EarlierOrders({today, pinnedAction}: EarlierOrdersProps): ReactElement | null {
    const {t} = useTranslation('today');
    const orders = listEarlierOrders(today, useCurrentUser().id);
    const pinnedOrder = pinnedAction?.type === 'order' ? pinnedAction.order : undefined;
    if (orders.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title={t('earlierOrders')} />
            {orders.map(order => (
                <EarlierOrder key={order.id} order={order} currentDate={today.date} isPinned={order === pinnedOrder} />
            ))}
        </>
    );
}

interface EarlierOrderProps {
    order: Order;
    currentDate: string;
    /** True if the footer holds this order's buttons. */
    isPinned: boolean;
}

function EarlierOrder({order, currentDate, isPinned}: EarlierOrderProps): ReactElement {
    const {t} = useTranslation('order');
    const {formatRelativeDay} = useFormatters();
    const navigator = useNavigator();
    const {title, busy, onPress} = useOrderAction(order);
    return (
        <>
            <ListCard selected={isPinned}>
                <ListItem
                    leading={<CuisineTile cuisine={order.restaurant.cuisine} size="sm" />}
                    title={order.restaurant.name}
                    subtitle={`${formatRelativeDay(order.date, currentDate)} · ${t(`status.${order.status}`)}`}
                    onPress={() => navigator.openDetail('Order', {orderId: order.id})}
                />
                {!isPinned && (
                    <CardSection>
                        <Row wrap>
                            <ReportMissingButton grow order={order} />
                            <CompactButton grow tone="accent" title={title} busy={busy} onPress={onPress} />
                        </Row>
                    </CardSection>
                )}
            </ListCard>
            <HandoverBanner order={order} />
        </>
    );
}
