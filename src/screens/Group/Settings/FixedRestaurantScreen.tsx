import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SecondaryButton} from '../../../components/buttons/SecondaryButton';
import {BottomSheet} from '../../../components/overlays/BottomSheet';
import {RestaurantChoiceList} from '../../../components/restaurants/RestaurantChoiceList';
import type {ScreenParams} from '../../../definitions/screenParams';
import {useNavigator} from '../../../hooks/useNavigator';
import {useApplyChoice} from './useApplyChoice';

export function FixedRestaurantScreen({restaurantId}: ScreenParams['FixedRestaurant']): ReactElement {
    const {t} = useTranslation('schedule');
    const navigator = useNavigator();
    const applyChoice = useApplyChoice();
    const clearButton = (
        <SecondaryButton
            title={t('fixedRestaurant.clear')}
            onPress={() => applyChoice({fixedRestaurantId: null, fixedWeekdays: []})}
        />
    );
    return (
        <BottomSheet
            title={t('fixedRestaurant.title')}
            scroll={false}
            footer={restaurantId ? clearButton : undefined}
            onClose={navigator.requestClose}>
            <RestaurantChoiceList selectedId={restaurantId} onSelect={({id}) => applyChoice({fixedRestaurantId: id})} />
        </BottomSheet>
    );
}
