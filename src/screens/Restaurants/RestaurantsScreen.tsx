import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import {SkeletonCards} from '../../components/feedback/SkeletonCards';
import {Screen} from '../../components/layout/Screen';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useTopBar} from '../../hooks/useTopBar';
import {api} from '../../services/api/api';
import {RestaurantList} from './RestaurantList';

export function RestaurantsScreen(): ReactElement {
    const {t} = useTranslation('restaurants');
    const group = useCurrentGroup();
    useTopBar({title: t('list.title'), subtitle: group.name});

    if (group.status !== 'active') {
        return (
            <Screen>
                <EmptyState
                    illustration="noRestaurants"
                    title={t('list.formerMember.title', {group: group.name})}
                    message={t('list.formerMember.message')}
                />
            </Screen>
        );
    }
    return <GroupRestaurants key={group.id} groupId={group.id} />;
}

function GroupRestaurants({groupId}: {groupId: string}): ReactElement {
    const query = api.endpoints.listRestaurants.useQuery({groupId});
    const {refetch} = query;
    const isVisible = useIsScreenVisible();

    // A tab stays mounted, so other members' changes are fetched whenever it is shown.
    useEffect(() => {
        if (isVisible) {
            refetch();
        }
    }, [isVisible, refetch]);

    return (
        <QueryScreen query={query} skeleton={<SkeletonCards count={5} />}>
            {restaurants => <RestaurantList restaurants={restaurants} query={query} />}
        </QueryScreen>
    );
}
