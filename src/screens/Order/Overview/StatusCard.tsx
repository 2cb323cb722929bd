import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/feedback/Banner';
import {IconLabel} from '../../../components/IconLabel';
import type {Order, OrderStatus} from '../../../definitions/api';
import {useFormatters} from '../../../hooks/useFormatters';
import {CuisineCard} from '../CuisineCard';
import {useOtherOrdererName} from '../useOtherOrdererName';

interface StatusCardProps {
    order: Order;
    status: Exclude<OrderStatus, 'collecting'>;
}

/** Says where an order stands once it no longer takes dishes, and what happens next. */
export function StatusCard({order, status}: StatusCardProps): ReactElement {
    const {t} = useTranslation('order');
    const {formatTimeOfDay} = useFormatters();
    const name = useOtherOrdererName(order);
    if (status === 'cancelled') {
        return (
            <Banner
                tone="error"
                icon="ban"
                title={t('summary.cancelled.title')}
                message={t('summary.cancelled.message')}
            />
        );
    }
    const nextStep = name ? t(`summary.${status}.member`, {name}) : t(`summary.${status}.orderer`);
    const isAwaitingPickup = order.mode === 'pickup' && (status === 'locked' || status === 'ordered');
    return (
        <CuisineCard
            cuisine={order.restaurant.cuisine}
            title={t(`summary.${status}.title`)}
            message={order.ordererId ? nextStep : t('noOrderer.message')}>
            {isAwaitingPickup && order.pickupTime ? (
                <IconLabel
                    icon="footprints"
                    variant="label"
                    color="textPrimary"
                    text={t('summary.pickupAt', {time: formatTimeOfDay(order.pickupTime)})}
                />
            ) : null}
        </CuisineCard>
    );
}
