import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {RestaurantListItem} from '../../definitions/api';
import {isClosedOn, sortRestaurantChoices} from '../../entities/restaurantList';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {api} from '../../services/api/api';
import {selectServerToday} from '../../store/selectors';
import {SelectionMark} from '../controls/SelectionMark';
import {LoadErrorBanner} from '../feedback/LoadErrorBanner';
import {SkeletonRows} from '../feedback/SkeletonRows';
import {SearchField} from '../forms/SearchField';
import {CuisineTile} from '../illustrations/CuisineTile';
import {CardRow} from '../layout/CardRow';
import {ListItem} from '../layout/ListItem';
import {ScreenList} from '../layout/ScreenList';
import {RestaurantFacts} from './RestaurantFacts';
import {RestaurantsEmptyState} from './RestaurantsEmptyState';
import {useRestaurantSearch} from './useRestaurantSearch';

const MIN_SEARCHABLE_COUNT = 7;

interface RestaurantChoiceListProps {
    onSelect: (restaurant: RestaurantListItem) => void;
    excludedIds?: string[];
    /** Makes the rows radio buttons. `null` leaves all of them unchecked. */
    selectedId?: string | null;
}

/** Lists the current group's restaurants. Its parent is a `Screen` or `BottomSheet` with `scroll={false}`. */
export function RestaurantChoiceList({
    onSelect,
    excludedIds = [],
    selectedId,
}: RestaurantChoiceListProps): ReactElement {
    const {t} = useTranslation('restaurants');
    const {currentData, error, refetch} = api.endpoints.listRestaurants.useQuery({groupId: useCurrentGroup().id});
    const date = useAppSelector(state => selectServerToday(state)?.date);
    const [searchText, setSearchText] = useState('');
    const choices = sortRestaurantChoices(currentData ?? [], date).filter(({id}) => !excludedIds.includes(id));
    const matches = useRestaurantSearch(choices, searchText);

    function renderEmptyState(): ReactElement {
        if (currentData) {
            const reason = choices.length > 0 ? 'search' : currentData.length > 0 ? 'excluded' : 'all';
            return <RestaurantsEmptyState compact reason={reason} />;
        }
        return error ? <LoadErrorBanner error={error} refetch={refetch} /> : <SkeletonRows leading="tile" />;
    }

    return (
        <ScreenList
            data={matches}
            keyExtractor={({id}) => id}
            ListHeaderComponent={
                choices.length >= MIN_SEARCHABLE_COUNT ? (
                    <SearchField label={t('list.search')} value={searchText} onChangeText={setSearchText} />
                ) : null
            }
            onRefresh={refetch}
            ListEmptyComponent={renderEmptyState()}
            renderItem={({item, index}) => (
                <CardRow isFirst={index === 0} isLast={index === matches.length - 1}>
                    <ListItem
                        {...(selectedId !== undefined && {role: 'radio', 'aria-checked': item.id === selectedId})}
                        title={item.name}
                        overline={isClosedOn(item, date) ? t('summary.closedToday') : undefined}
                        subtitle={<RestaurantFacts restaurant={item} />}
                        leading={<CuisineTile cuisine={item.cuisine} />}
                        trailing={item.id === selectedId && <SelectionMark shape="radio" checked />}
                        chevron={item.id !== selectedId}
                        onPress={() => onSelect(item)}
                    />
                </CardRow>
            )}
        />
    );
}
