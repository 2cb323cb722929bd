import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import type {Order} from '../../../definitions/api';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNavigator} from '../../../hooks/useNavigator';
import {useOptimisticValue} from '../../../hooks/useOptimisticValue';
import {api} from '../../../services/api/api';
import {OrderModeControl} from '../OrderModeControl';

/** The orderer's choice between delivery and pickup, and the pickup time. */
export function ModeSettings({order}: {order: Order}): ReactElement {
    const {t} = useTranslation('order');
    const {formatTimeOfDay} = useFormatters();
    const navigator = useNavigator();
    const [updateOrder] = useApiMutation(api.endpoints.updateOrder);
    const {id: orderId, pickupTime} = order;
    const [mode, setMode] = useOptimisticValue(order.mode, newMode =>
        updateOrder({orderId, orderUpdate: {mode: newMode}}),
    );

    return (
        <>
            <OrderModeControl value={mode} onChange={setMode} />
            {mode === 'pickup' && (
                <ListCard>
                    <ListItem
                        icon="clock"
                        title={t('pickupTime.label')}
                        value={pickupTime ? formatTimeOfDay(pickupTime) : t('pickupTime.unset')}
                        onPress={() => navigator.showSheet('OrderPickupTime', {orderId, pickupTime})}
                    />
                </ListCard>
            )}
        </>
    );
}
