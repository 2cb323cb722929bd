import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconTile} from '../../../components/IconTile';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import type {Order} from '../../../definitions/api';
import {getArrivalProgress, listCheckableItems} from '../../../entities/orderArrival';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigator} from '../../../hooks/useNavigator';

/** The group's progress in the arrival check. Empty for a user who has nothing to check. */
export function ArrivalCard({order}: {order: Order}): ReactElement | null {
    const {t} = useTranslation('today');
    const navigator = useNavigator();
    const userId = useCurrentUser().id;
    const {checkedCount, totalCount} = getArrivalProgress(order.items);
    const isComplete = checkedCount === totalCount;
    if (listCheckableItems(order, userId).length === 0) {
        return null;
    }
    return (
        <ListCard>
            <ListItem
                leading={<IconTile icon="list-checks" tone={isComplete ? 'positive' : 'neutral'} />}
                title={
                    isComplete
                        ? t('arrival.complete')
                        : t('arrival.progress', {checked: checkedCount, count: totalCount})
                }
                subtitle={t('arrival.hint')}
                onPress={() => navigator.openDetail('Arrival', {orderId: order.id})}
            />
        </ListCard>
    );
}
