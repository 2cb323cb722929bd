import {useTopBar} from '../../hooks/useTopBar';

export function RestaurantsScreen(): null {
    useTopBar({title: 'Restaurants'});
    return null;
}
