import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RestaurantListItem} from '../../definitions/api';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useOptimisticValue} from '../../hooks/useOptimisticValue';
import {api} from '../../services/api/api';
import {StarButton} from './StarButton';

interface FavouriteButtonProps {
    restaurant: RestaurantListItem;
    /** Distinguishes the star from rating stars nearby. */
    showCaption?: boolean;
}

/** Shows the new state while the request runs. In a recycling list, give it the restaurant's id as `key`. */
export function FavouriteButton({restaurant, showCaption}: FavouriteButtonProps): ReactElement {
    const {t} = useTranslation('restaurants');
    const [updateRestaurant] = useApiMutation(api.endpoints.updateRestaurant);
    const [isFavourite, setFavourite] = useOptimisticValue(restaurant.favourite, favourite =>
        updateRestaurant({restaurantId: restaurant.id, restaurantUpdate: {favourite}}),
    );
    return (
        <StarButton
            role="checkbox"
            label={t('summary.favourite', {name: restaurant.name})}
            caption={showCaption ? t('editor.favourite') : undefined}
            checked={isFavourite}
            filled={isFavourite}
            onPress={() => setFavourite(!isFavourite)}
        />
    );
}
