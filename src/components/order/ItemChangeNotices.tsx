import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Order} from '../../definitions/api';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormatters} from '../../hooks/useFormatters';
import {useUserNames} from '../../hooks/useUserNames';
import {Banner} from '../feedback/Banner';

/** Tells the user who added, removed or repriced their items. Empty if nobody did. */
export function ItemChangeNotices({order}: {order: Order}): ReactElement | null {
    const {t} = useTranslation('order');
    const {formatAmount} = useFormatters();
    const {getName} = useUserNames(order.users);
    const userId = useCurrentUser().id;
    const notices = order.itemChanges
        .filter(change => change.userId === userId)
        .map(({kind, actorId, itemName, unitPriceCents}) =>
            t(`itemChanges.${kind}`, {name: getName(actorId), dish: itemName, price: formatAmount(unitPriceCents)}),
        );
    return notices.length > 0 ? <Banner icon="pencil-line" message={notices.join('\n')} /> : null;
}
