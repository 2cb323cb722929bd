import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListItem, type ListItemProps} from '../../../components/layout/ListItem';
import type {Group} from '../../../definitions/api';
import {api} from '../../../services/api/api';

interface FixedRestaurantRowProps extends Pick<ListItemProps, 'subtitle' | 'onPress'> {
    settings: Group;
}

export function FixedRestaurantRow({settings, ...itemProps}: FixedRestaurantRowProps): ReactElement {
    const {t} = useTranslation('schedule');
    const {currentData: restaurants} = api.endpoints.listRestaurants.useQuery(
        {groupId: settings.id},
        {refetchOnMountOrArgChange: true},
    );
    const restaurant = restaurants?.find(({id}) => id === settings.fixedRestaurantId);
    const value = settings.fixedRestaurantId ? restaurant?.name : t('fixedRestaurant.none');
    return <ListItem {...itemProps} title={t('fixedRestaurant.title')} value={value} />;
}
