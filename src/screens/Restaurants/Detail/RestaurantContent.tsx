import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {TextButton} from '../../../components/buttons/TextButton';
import {Banner} from '../../../components/feedback/Banner';
import {ConnectionBanner} from '../../../components/feedback/ConnectionBanner';
import {Screen} from '../../../components/layout/Screen';
import {ScreenList} from '../../../components/layout/ScreenList';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {MenuRowView} from '../../../components/menu/MenuRowView';
import type {Restaurant} from '../../../definitions/api';
import type {QueryState} from '../../../definitions/QueryState';
import {useMenuRows} from '../../../hooks/useMenuRows';
import {useNavigator} from '../../../hooks/useNavigator';
import {EmptyMenu} from '../EmptyMenu';
import {MenuSearchField} from '../MenuSearchField';
import {RatingCard} from './RatingCard';
import {RestaurantHero} from './RestaurantHero';
import {useRestaurantFooter} from './useRestaurantFooter';

interface RestaurantContentProps {
    restaurant: Restaurant;
    query: QueryState<unknown>;
}

export function RestaurantContent({restaurant, query}: RestaurantContentProps): ReactElement {
    const {t} = useTranslation('restaurants');
    const navigator = useNavigator();
    const [searchText, setSearchText] = useState('');
    const rows = useMenuRows(restaurant.menuItems, searchText);
    const footerProps = useRestaurantFooter(restaurant);
    const dishCount = restaurant.menuItems.length;
    const editMenuButton = !restaurant.archived && (
        <TextButton
            icon={dishCount > 0 ? 'pencil' : 'plus'}
            title={dishCount > 0 ? t('detail.editMenu') : t('detail.addMenu')}
            onPress={() => navigator.showModal('RestaurantEditor', {restaurantId: restaurant.id, initialTab: 'menu'})}
        />
    );
    return (
        <Screen scroll={false} {...footerProps}>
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
