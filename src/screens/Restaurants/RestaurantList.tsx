import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {FilterChips} from '../../components/controls/FilterChips';
import {ConnectionBanner} from '../../components/feedback/ConnectionBanner';
import {SearchField} from '../../components/forms/SearchField';
import {Screen} from '../../components/layout/Screen';
import {ScreenList} from '../../components/layout/ScreenList';
import {RestaurantsEmptyState} from '../../components/restaurants/RestaurantsEmptyState';
import {useRestaurantSearch} from '../../components/restaurants/useRestaurantSearch';
import type {RestaurantListItem} from '../../definitions/api';
import type {QueryState} from '../../definitions/QueryState';
import {filterRestaurants, type RestaurantFilter, restaurantFilters} from '../../entities/restaurantList';
import {useDefaultDetail} from '../../hooks/useDefaultDetail';
import {useNavigator} from '../../hooks/useNavigator';
import {useAppTheme} from '../../styles/useAppTheme';
import {RestaurantCard} from './RestaurantCard';

interface RestaurantListProps {
    restaurants: RestaurantListItem[];
    query: QueryState<unknown>;
}

export function RestaurantList({restaurants, query}: RestaurantListProps): ReactElement {
    const {t} = useTranslation('restaurants');
    const navigator = useNavigator();
    const [searchText, setSearchText] = useState('');
    const [filter, setFilter] = useState<RestaurantFilter>('all');
    const filteredRestaurants = filterRestaurants(restaurants, filter);
    const matches = useRestaurantSearch(filteredRestaurants, searchText);
    const detailRoute = useDefaultDetail(
        restaurants[0] && {name: 'Restaurant', params: {restaurantId: restaurants[0].id}},
    );
    const selectedId = detailRoute?.name === 'Restaurant' ? detailRoute.params.restaurantId : undefined;
    const addButton = (
        <PrimaryButton icon="plus" title={t('list.add')} onPress={() => navigator.showModal('RestaurantEditor', {})} />
    );

    if (restaurants.length === 0) {
        return (
            <Screen footer={addButton} onRefresh={query.refetch}>
                <ConnectionBanner error={query.error} />
                <RestaurantsEmptyState reason="all" />
            </Screen>
        );
    }
    const filterOptions = restaurantFilters.map(value => ({value, label: t(`list.filters.${value}`)}));
    return (
        <Screen scroll={false} footer={addButton}>
            <ScreenList
                data={matches}
                keyExtractor={({id}) => id}
                onRefresh={query.refetch}
                renderItem={({item}) => <RestaurantCard restaurant={item} selected={item.id === selectedId} />}
                ItemSeparatorComponent={CardGap}
                ListHeaderComponent={
                    <>
                        <ConnectionBanner error={query.error} />
                        <SearchField label={t('list.search')} value={searchText} onChangeText={setSearchText} />
                        <FilterChips
                            label={t('list.filter')}
                            options={filterOptions}
                            value={filter}
                            onChange={setFilter}
                        />
                    </>
                }
                ListEmptyComponent={
                    <RestaurantsEmptyState compact reason={filteredRestaurants.length > 0 ? 'search' : filter} />
                }
            />
        </Screen>
    );
}

function CardGap(): ReactElement {
    return <View style={{height: useAppTheme().spacing.sm}} />;
}
