import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {QueryScreen} from '../../components/feedback/QueryScreen';
import type {ScreenParams} from '../../definitions/screenParams';
import {useNavigator} from '../../hooks/useNavigator';
import {useTopBar} from '../../hooks/useTopBar';
import {api} from '../../services/api/api';
import {RestaurantContent} from './Detail/RestaurantContent';
import {RestaurantSkeleton} from './Detail/RestaurantSkeleton';
import {useRestaurantActions} from './Detail/useRestaurantActions';

export function RestaurantScreen({restaurantId}: ScreenParams['Restaurant']): ReactElement {
    const {t} = useTranslation('restaurants');
    const navigator = useNavigator();
    const query = api.endpoints.getRestaurant.useQuery({restaurantId});
    const showActions = useRestaurantActions();
    const {currentData} = query;
    useTopBar({
        title: currentData?.name ?? t('detail.title'),
        rightButtons:
            currentData && !currentData.archived
                ? [
                      {
                          icon: 'pencil',
                          label: t('editor.editTitle'),
                          onPress: () => navigator.showModal('RestaurantEditor', {restaurantId}),
                      },
                      {icon: 'ellipsis', label: t('detail.more'), onPress: () => showActions(currentData)},
                  ]
                : [],
    });
    return (
        <QueryScreen query={query} skeleton={<RestaurantSkeleton />}>
            {restaurant => <RestaurantContent restaurant={restaurant} query={query} />}
        </QueryScreen>
    );
}
