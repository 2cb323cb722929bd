import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Order} from '../../definitions/api';
import {getMinimumShortfallCents, getTotalCents} from '../../entities/order';
import {ProgressBar} from '../feedback/ProgressBar';

/** For a restaurant with a minimum order above zero. */
export function MinimumOrderBar({order}: {order: Order}): ReactElement {
    const {t} = useTranslation('order');
    return (
        <ProgressBar
            label={t('minimum.label')}
            progress={getTotalCents(order.items) / order.restaurant.minOrderCents}
            color={getMinimumShortfallCents(order) > 0 ? 'accent' : 'positive'}
        />
    );
}
