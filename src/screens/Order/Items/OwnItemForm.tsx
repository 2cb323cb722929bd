import {type ReactElement, type ReactNode, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import type {Order, PreviousItem} from '../../../definitions/api';
import type {ItemDraft} from '../../../entities/itemDraft';
import {useAppDispatch} from '../../../hooks/useAppDispatch';
import {useNavigator} from '../../../hooks/useNavigator';
import {useOrderStatus} from '../../../hooks/useOrderStatus';
import type {AppThunk} from '../../../store/types';
import {ItemForm} from './ItemForm';

interface OwnItemFormProps {
    order: Order;
    draft: ItemDraft;
    submitTitle: string;
    /** Returns the outbox operation that saves `item`. */
    buildOperation: (item: PreviousItem) => AppThunk;
    children?: ReactNode;
}

/** `ItemForm` for the user's own item. If the order locks meanwhile, the form stays open and says so. */
export function OwnItemForm({buildOperation, ...formProps}: OwnItemFormProps): ReactElement {
    const {t} = useTranslation('errors');
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    const status = useOrderStatus(formProps.order);
    // The sheet takes a moment to close, in which a second tap would add the item again.
    const isSaved = useRef(false);
    const isClosed = status !== 'collecting';

    function saveItem(item: PreviousItem): void {
        if (!isSaved.current) {
            isSaved.current = true;
            dispatch(buildOperation(item));
            navigator.close();
        }
    }

    const closedMessage = t(status === 'cancelled' ? 'order_cancelled' : 'order_locked');
    return (
        <ItemForm {...formProps} onSubmit={saveItem} disabled={isClosed} error={isClosed ? closedMessage : undefined} />
    );
}
