import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/feedback/Banner';
import {RemindButton} from '../../../components/notifications/RemindButton';
import type {Order} from '../../../definitions/api';
import {listOwnerIds} from '../../../entities/order';
import {listUncheckedItems} from '../../../entities/orderArrival';
import {sortUserFirst} from '../../../entities/userNames';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNavigator} from '../../../hooks/useNavigator';
import {useUserNames} from '../../../hooks/useUserNames';

const MAX_NAME_COUNT = 6;

export function UncheckedItemsBanner({order}: {order: Order}): ReactElement | null {
    const {t} = useTranslation('settlement');
    const {formatList} = useFormatters();
    const {getName, getUser} = useUserNames(order.users);
    const navigator = useNavigator();
    const ownerIds = sortUserFirst(listOwnerIds(listUncheckedItems(order.items)), useCurrentUser().id);
    if (ownerIds.length === 0) {
        return null;
    }
    const recipients = ownerIds.filter(userId => userId !== order.ordererId).map(getUser);
    return (
        <Banner
            tone="warning"
            icon="list-checks"
            title={t('unchecked.title', {names: formatList(ownerIds.map(getName), MAX_NAME_COUNT)})}
            message={t('unchecked.message')}
            action={{
                label: t('unchecked.action'),
                onPress: () => navigator.push('Arrival', {orderId: order.id, isOpenedFromSettle: true}),
            }}
            secondaryAction={
                recipients.length > 0 && <RemindButton recipients={recipients} kind="order_update" orderId={order.id} />
            }
        />
    );
}
