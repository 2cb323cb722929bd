import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import type {OrderItem} from '../../../definitions/api';
import {type ArrivalStatus, getArrivalStatus} from '../../../entities/orderArrival';
import type {ColorName} from '../../../styles/colors';

const STATUS_COLORS: Record<ArrivalStatus, ColorName> = {
    unchecked: 'textSecondary',
    arrived: 'positive',
    partial: 'warning',
    missing: 'error',
};

export function ArrivalStatusText({item}: {item: OrderItem}): ReactElement {
    const {t} = useTranslation('arrival');
    const status = getArrivalStatus(item);
    return (
        <AppText variant={status === 'unchecked' ? 'secondary' : 'label'} color={STATUS_COLORS[status]}>
            {t(`status.${status}`, {arrived: item.arrivedQuantity, total: item.quantity})}
        </AppText>
    );
}
