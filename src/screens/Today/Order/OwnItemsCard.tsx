import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AmountRow} from '../../../components/AmountRow';
import {AppText} from '../../../components/AppText';
import {UnsentLabel} from '../../../components/feedback/UnsentLabel';
import {IconLabel} from '../../../components/IconLabel';
import {CardSection} from '../../../components/layout/CardSection';
import {ListCard} from '../../../components/layout/ListCard';
import {Stack} from '../../../components/layout/Stack';
import type {Order, OrderItem} from '../../../definitions/api';
import {formatQuantityAndName, listUserItems} from '../../../entities/order';
import {getArrivalStatus, getChargedCents} from '../../../entities/orderArrival';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useUnsentItemIds} from '../../../hooks/useUnsentItemIds';
import {OwnShareRow} from './OwnShareRow';

export function OwnItemsCard({order}: {order: Order}): ReactElement {
    const {t} = useTranslation('today');
    const items = listUserItems(order, useCurrentUser().id);
    return (
        <ListCard>
            <CardSection>
                <AppText role="heading" variant="heading">
                    {t('ownItems.title')}
                </AppText>
                {items.map(item => (
                    <OwnItemRow key={item.id} item={item} />
                ))}
            </CardSection>
            <OwnShareRow order={order} />
        </ListCard>
    );
}

function OwnItemRow({item}: {item: OrderItem}): ReactElement {
    const {t} = useTranslation('today');
    const isUnsent = useUnsentItemIds().includes(item.id);
    const arrivalStatus = getArrivalStatus(item);
    return (
        <Stack gap="none">
            <AmountRow title={formatQuantityAndName(item)} detail={item.note} cents={getChargedCents([item])} />
            {isUnsent && <UnsentLabel />}
            {(arrivalStatus === 'missing' || arrivalStatus === 'partial') && (
                <IconLabel
                    icon="package-x"
                    color="warning"
                    text={t(`ownItems.${arrivalStatus}`, {arrived: item.arrivedQuantity, quantity: item.quantity})}
                />
            )}
        </Stack>
    );
}
