import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {TextButton} from '../../../components/buttons/TextButton';
import {Banner} from '../../../components/feedback/Banner';
import {ConnectionBanner} from '../../../components/feedback/ConnectionBanner';
import {Screen} from '../../../components/layout/Screen';
import {ScreenList} from '../../../components/layout/ScreenList';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {MenuRowView} from '../../../components/menu/MenuRowView';
import type {Restaurant} from '../../../definitions/api';
import type {QueryState} from '../../../definitions/QueryState';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useMenuRows} from '../../../hooks/useMenuRows';
import {useNavigator} from '../../../hooks/useNavigator';
import {api} from '../../../services/api/api';
import {selectServerToday} from '../../../store/selectors';
import {EmptyMenu} from '../EmptyMenu';
import {MenuSearchField} from '../MenuSearchField';
import {RatingCard} from './RatingCard';
import {RestaurantHero} from './RestaurantHero';

interface RestaurantContentProps {
    restaurant: Restaurant;
    query: QueryState<unknown>;
}

export function RestaurantContent({restaurant, query}: RestaurantContentProps): ReactElement {
    const {t} = useTranslation('restaurants');
    const navigator = useNavigator();
    const [searchText, setSearchText] = useState('');
    const rows = useMenuRows(restaurant.menuItems, searchText);
    const dishCount = restaurant.menuItems.length;
    const editMenuButton = !restaurant.archived && (
        <TextButton
            icon={dishCount > 0 ? 'pencil' : 'plus'}
            title={dishCount > 0 ? t('detail.editMenu') : t('detail.addMenu')}
            onPress={() => navigator.showModal('RestaurantEditor', {restaurantId: restaurant.id, initialTab: 'menu'})}
        />
    );
    return (
        <Screen
            scroll={false}
            footer={
                restaurant.archived ? (
                    <RestoreButton restaurantId={restaurant.id} />
                ) : (
                    <OrderButton restaurantId={restaurant.id} />
                )
            }>
            <ScreenList
                data={rows}
                keyExtractor={({key}) => key}
                getItemType={({type}) => type}
                onRefresh={query.refetch}
                renderItem={({item, index}) => <MenuRowView row={item} index={index} />}
                ListHeaderComponent={
                    <>
                        <ConnectionBanner error={query.error} />
                        {restaurant.archived && <Banner icon="archive" message={t('archive.notice')} />}
                        <RestaurantHero restaurant={restaurant} />
                        <RatingCard restaurant={restaurant} />
                        <SectionHeader variant="title" title={t('menu.title')} trailing={editMenuButton} />
                        <MenuSearchField dishCount={dishCount} value={searchText} onChangeText={setSearchText} />
                    </>
                }
                ListEmptyComponent={<EmptyMenu searchText={searchText} title={t('summary.noMenu')} />}
            />
        </Screen>
    );
}

function OrderButton({restaurantId}: {restaurantId: string}): ReactElement {
    const {t} = useTranslation('restaurants');
    const navigator = useNavigator();
    const orderId = useAppSelector(
        state =>
            selectServerToday(state)?.orders.find(
                order => order.restaurant.id === restaurantId && order.status === 'collecting',
            )?.id,
    );
    return orderId ? (
        <PrimaryButton title={t('detail.openOrder')} onPress={() => navigator.push('Order', {orderId})} />
    ) : (
        <PrimaryButton
            icon="shopping-bag"
            title={t('detail.startOrder')}
            onPress={() => navigator.showModal('StartOrder', {restaurantId})}
        />
    );
}

function RestoreButton({restaurantId}: {restaurantId: string}): ReactElement {
    const {t} = useTranslation('restaurants');
    const [restoreRestaurant, isPending] = useApiMutation(api.endpoints.restoreRestaurant);
    return (
        <PrimaryButton
            icon="archive-restore"
            title={t('archive.restore')}
            busy={isPending}
            onPress={() => restoreRestaurant({restaurantId})}
        />
    );
}
