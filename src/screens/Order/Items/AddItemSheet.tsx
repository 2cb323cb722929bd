import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Order} from '../../../definitions/api';
import type {ScreenParams} from '../../../definitions/screenParams';
import type {DishChoice} from '../../../definitions/screenParams/order';
import {addItem} from '../../../services/outbox/operations';
import {OrderSheet} from '../OrderSheet';
import {MissingItemSheet} from './MissingItemSheet';
import {OwnItemForm} from './OwnItemForm';
import {useItemDraft} from './useItemDraft';

export function AddItemSheet({orderId, menuItemId, customName}: ScreenParams['AddOrderItem']): ReactElement {
    return (
        <OrderSheet orderId={orderId}>
            {order => <AddItemForm order={order} choice={{menuItemId, customName}} />}
        </OrderSheet>
    );
}

function AddItemForm({order, choice}: {order: Order; choice: DishChoice}): ReactElement {
    const {t} = useTranslation();
    const draft = useItemDraft(order, choice);
    if (!draft) {
        return <MissingItemSheet />;
    }
    return (
        <OwnItemForm
            order={order}
            draft={draft}
            submitTitle={t('actions.add')}
            buildOperation={item => addItem(order, item)}
        />
    );
}
