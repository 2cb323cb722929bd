import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/feedback/Banner';
import {IconLabel} from '../../../components/IconLabel';
import {RemindButton} from '../../../components/notifications/RemindButton';
import type {Order} from '../../../definitions/api';
import {formatQuantityAndName, getTotalCents, listOwnerIds} from '../../../entities/order';
import {listCheckableItems, listMissingItems, listUncheckedItems} from '../../../entities/orderArrival';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';

/** What comes off the bill, and what can be done about the unchecked items. */
export function ArrivalSummary({order}: {order: Order}): ReactElement {
    const {t} = useTranslation('arrival');
    const {formatAmount, formatList} = useFormatters();
    const userId = useCurrentUser().id;
    const missingItems = listMissingItems(order.items);
    const deductions = missingItems.map(
        item => `${formatQuantityAndName(item)} ${formatAmount(getTotalCents([item]))}`,
    );
    const uncheckedItems = listUncheckedItems(listCheckableItems(order, userId));
    const ownerIds = listOwnerIds(uncheckedItems);
    const otherOwners = order.users.filter(({id}) => id !== userId && ownerIds.includes(id));
    return (
        <>
            {missingItems.length > 0 && (
                <Banner
                    icon="receipt-euro"
                    title={t('deduction', {amount: formatAmount(getTotalCents(missingItems))})}
                    message={formatList(deductions)}
                />
            )}
            {uncheckedItems.some(({quantity}) => quantity > 1) && <IconLabel icon="info" text={t('partialHint')} />}
            {otherOwners.length > 0 && <RemindButton kind="order_update" orderId={order.id} recipients={otherOwners} />}
        </>
    );
}
