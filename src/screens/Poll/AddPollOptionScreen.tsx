import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SecondaryButton} from '../../components/buttons/SecondaryButton';
import {Screen} from '../../components/layout/Screen';
import {RestaurantChoiceList} from '../../components/restaurants/RestaurantChoiceList';
import type {ScreenParams} from '../../definitions/screenParams';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useNavigator} from '../../hooks/useNavigator';
import {useTopBar} from '../../hooks/useTopBar';
import {api} from '../../services/api/api';
import {selectToday} from '../../store/selectors';

export function AddPollOptionScreen({pollId}: ScreenParams['AddPollOption']): ReactElement {
    const {t} = useTranslation('poll');
    const navigator = useNavigator();
    const options = useAppSelector(state => selectToday(state)?.poll?.options);
    const [addPollOption, isPending] = useApiMutation(api.endpoints.addPollOption);
    useTopBar({title: t('addOption.title')});

    async function selectRestaurant({id: restaurantId}: {id: string}): Promise<void> {
        if (!isPending && (await addPollOption({pollId, pollOptionInput: {restaurantId}}))) {
            navigator.close();
        }
    }

    const createButton = (
        <SecondaryButton
            icon="plus"
            title={t('addOption.create')}
            onPress={() => navigator.showModal('RestaurantEditor', {})}
        />
    );
    return (
        <Screen scroll={false} footer={createButton}>
            <RestaurantChoiceList
                excludedIds={options?.map(({restaurant}) => restaurant.id)}
                onSelect={selectRestaurant}
            />
        </Screen>
    );
}
