import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/feedback/Banner';
import {findRestaurantByName} from '../../../entities/restaurantList';
import {useCurrentGroup} from '../../../hooks/useCurrentGroup';
import {api} from '../../../services/api/api';
import type {DetailsForm} from './useDetailsForm';

/** A duplicate splits a poll's votes. It is not refused, because two branches can have one name. */
export function DuplicateNameWarning({form}: {form: DetailsForm}): ReactElement | null {
    const {t} = useTranslation('restaurants');
    const name = useWatch({control: form.control, name: 'name'});
    const {currentData: restaurants = []} = api.endpoints.listRestaurants.useQuery({groupId: useCurrentGroup().id});
    const duplicate = findRestaurantByName(restaurants, name);
    return duplicate ? <Banner tone="warning" message={t('editor.duplicateName', {name: duplicate.name})} /> : null;
}
