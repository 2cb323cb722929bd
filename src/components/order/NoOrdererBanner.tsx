import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Order} from '../../definitions/api';
import {useApiMutation} from '../../hooks/useApiMutation';
import {api} from '../../services/api/api';
import {Banner} from '../feedback/Banner';

interface NoOrdererBannerProps {
    order: Order;
    /** False where the screen's pinned button already claims the order. */
    hasAction?: boolean;
}

/** Empty if the order has an orderer or is cancelled. */
export function NoOrdererBanner({order, hasAction = true}: NoOrdererBannerProps): ReactElement | null {
    const {t} = useTranslation('order');
    const [claimOrder, isPending] = useApiMutation(api.endpoints.claimOrder);
    if (order.ordererId !== null || order.status === 'cancelled') {
        return null;
    }
    const action = {label: t('steps.claim'), busy: isPending, onPress: () => claimOrder({orderId: order.id})};
    return (
        <Banner
            tone="warning"
            title={t('noOrderer.title')}
            message={t('noOrderer.message')}
            action={hasAction ? action : undefined}
        />
    );
}
