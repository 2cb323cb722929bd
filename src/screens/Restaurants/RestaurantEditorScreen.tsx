import {useTopBar} from '../../hooks/useTopBar';

export function RestaurantEditorScreen(): null {
    useTopBar({title: 'Restaurants'});
    return null;
}
