import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RestaurantFilter} from '../../entities/restaurantList';
import {EmptyState} from '../feedback/EmptyState';

interface RestaurantsEmptyStateProps {
    reason: RestaurantFilter | 'search' | 'excluded';
    compact?: boolean;
}

export function RestaurantsEmptyState({reason, compact}: RestaurantsEmptyStateProps): ReactElement {
    const {t} = useTranslation('restaurants');
    return (
        <EmptyState
            compact={compact}
            illustration="noRestaurants"
            title={t(`list.empty.${reason}.title`)}
            message={t(`list.empty.${reason}.message`)}
        />
    );
}
