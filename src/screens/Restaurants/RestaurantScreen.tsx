import {useTopBar} from '../../hooks/useTopBar';

export function RestaurantScreen(): null {
    useTopBar({title: 'Restaurants'});
    return null;
}
