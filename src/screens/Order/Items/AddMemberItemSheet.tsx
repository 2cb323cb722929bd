import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import {MemberPicker} from '../../../components/forms/MemberPicker';
import type {Order, PreviousItem} from '../../../definitions/api';
import type {ScreenParams} from '../../../definitions/screenParams';
import type {DishChoice} from '../../../definitions/screenParams/order';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useNavigator} from '../../../hooks/useNavigator';
import {useUserNames} from '../../../hooks/useUserNames';
import {api} from '../../../services/api/api';
import {getItemFields} from '../../../services/outbox/operations';
import {selectToday} from '../../../store/selectors';
import {OrderSheet} from '../OrderSheet';
import {ItemForm} from './ItemForm';
import {MissingItemSheet} from './MissingItemSheet';
import {useItemDraft} from './useItemDraft';

export function AddMemberItemSheet({orderId, menuItemId, customName}: ScreenParams['AddMemberItem']): ReactElement {
    return (
        <OrderSheet orderId={orderId}>
            {order => <MemberItemForm order={order} choice={{menuItemId, customName}} />}
        </OrderSheet>
    );
}

function MemberItemForm({order, choice}: {order: Order; choice: DishChoice}): ReactElement {
    const {t} = useTranslation(['order', 'common']);
    const navigator = useNavigator();
    const draft = useItemDraft(order, choice);
    const members = useAppSelector(selectToday)?.members ?? order.users;
    const {getName} = useUserNames(members);
    const [clientId] = useState(() => createUuid());
    const [userId, setUserId] = useState('');
    const [error, setError] = useState<string>();
    const [addMemberItem] = useApiMutation(api.endpoints.addMemberItem, {onError: message => setError(message)});

    function selectOwner(ownerId: string): void {
        setUserId(ownerId);
        setError(undefined);
    }

    async function saveItem(item: PreviousItem): Promise<void> {
        if (!userId) {
            setError(t('memberItem.ownerRequired'));
            return;
        }
        const memberItemInput = {clientId, userId, menuItemId: item.menuItemId, ...getItemFields(item)};
        if (await addMemberItem({orderId: order.id, memberItemInput})) {
            const key = userId === order.ordererId ? 'memberItem.addedOwn' : 'memberItem.added';
            navigator.close();
            navigator.showSnackbar({message: t(key, {dish: item.name, name: getName(userId)})});
        }
    }

    if (!draft) {
        return <MissingItemSheet />;
    }
    return (
        <ItemForm order={order} draft={draft} submitTitle={t('common:actions.add')} onSubmit={saveItem} error={error}>
            <MemberPicker
                label={t('memberItem.owner')}
                hint={t('memberItem.ownerHint')}
                members={members}
                value={userId}
                onChange={selectOwner}
            />
        </ItemForm>
    );
}
