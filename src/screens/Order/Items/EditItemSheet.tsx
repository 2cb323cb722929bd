import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {TextButton} from '../../../components/buttons/TextButton';
import type {Order} from '../../../definitions/api';
import type {ScreenParams} from '../../../definitions/screenParams';
import {useNavigator} from '../../../hooks/useNavigator';
import {useOrderStatus} from '../../../hooks/useOrderStatus';
import {updateItem} from '../../../services/outbox/operations';
import {OrderSheet} from '../OrderSheet';
import {MissingItemSheet} from './MissingItemSheet';
import {OwnItemForm} from './OwnItemForm';
import {useRemoveOwnItem} from './useRemoveOwnItem';

export function EditItemSheet({orderId, itemId}: ScreenParams['EditOrderItem']): ReactElement {
    return <OrderSheet orderId={orderId}>{order => <EditItemForm order={order} itemId={itemId} />}</OrderSheet>;
}

function EditItemForm({order, itemId}: {order: Order; itemId: string}): ReactElement {
    const {t} = useTranslation(['order', 'common']);
    const navigator = useNavigator();
    const removeOwnItem = useRemoveOwnItem(order);
    const isCollecting = useOrderStatus(order) === 'collecting';
    // Kept in state, so that the form outlasts the item's removal.
    const [item] = useState(() => order.items.find(({id}) => id === itemId));
    if (!item) {
        return <MissingItemSheet />;
    }
    const removeAndClose = (): void => {
        navigator.close();
        removeOwnItem(item);
    };
    return (
        <OwnItemForm
            order={order}
            draft={item}
            submitTitle={t('common:actions.save')}
            buildOperation={values => updateItem(order, {...item, ...values})}>
            {isCollecting && (
                <TextButton tone="error" icon="trash-2" title={t('item.remove')} onPress={removeAndClose} />
            )}
        </OwnItemForm>
    );
}
