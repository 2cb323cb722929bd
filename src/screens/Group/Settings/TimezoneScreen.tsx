import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getTimeZone} from 'react-native-localize';

import {ToggleRow} from '../../../components/controls/ToggleRow';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {LoadErrorBanner} from '../../../components/feedback/LoadErrorBanner';
import {SkeletonRows} from '../../../components/feedback/SkeletonRows';
import {SearchField} from '../../../components/forms/SearchField';
import {CardRow} from '../../../components/layout/CardRow';
import {ScreenList} from '../../../components/layout/ScreenList';
import {BottomSheet} from '../../../components/overlays/BottomSheet';
import type {ScreenParams} from '../../../definitions/screenParams';
import {sortTimezones} from '../../../entities/timezone';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigator} from '../../../hooks/useNavigator';
import {useSearchResults} from '../../../hooks/useSearchResults';
import {api} from '../../../services/api/api';
import {useApplyChoice} from './useApplyChoice';

const SEARCH_KEYS = ['city', 'country', 'id'];

export function TimezoneScreen({timezone}: ScreenParams['Timezone']): ReactElement {
    const {t} = useTranslation('schedule');
    const navigator = useNavigator();
    const {locale} = useCurrentUser();
    const applyChoice = useApplyChoice();
    const [searchText, setSearchText] = useState('');
    const {currentData, error, refetch} = api.endpoints.listTimezones.useQuery({locale});
    const options = useMemo(() => sortTimezones(currentData ?? [], [timezone, getTimeZone()]), [currentData, timezone]);
    const matches = useSearchResults(options, SEARCH_KEYS, searchText);

    const noMatch = (
        <EmptyState compact illustration="noLunch" title={t('timezone.noMatch')} message={t('timezone.noMatchHint')} />
    );
    const placeholder = error ? <LoadErrorBanner error={error} refetch={refetch} /> : <SkeletonRows count={6} />;
    return (
        <BottomSheet title={t('timezone.title')} scroll={false} onClose={navigator.requestClose}>
            <ScreenList
                data={matches}
                keyExtractor={({id}) => id}
                ListHeaderComponent={
                    <SearchField label={t('timezone.search')} value={searchText} onChangeText={setSearchText} />
                }
                ListEmptyComponent={currentData ? noMatch : placeholder}
                renderItem={({item: {id, city, country, utcOffset}, index}) => (
                    <CardRow isFirst={index === 0} isLast={index === matches.length - 1}>
                        <ToggleRow
                            type="radio"
                            title={city}
                            subtitle={t('timezone.details', {country, utcOffset})}
                            checked={id === timezone}
                            onChange={() => applyChoice({timezone: id})}
                        />
                    </CardRow>
                )}
            />
        </BottomSheet>
    );
}
