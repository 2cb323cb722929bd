import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {SecondaryButton} from '../../../components/buttons/SecondaryButton';
import {DateTimeField} from '../../../components/forms/DateTimeField';
import {DeadlineField} from '../../../components/forms/DeadlineField';
import {Screen} from '../../../components/layout/Screen';
import {RestaurantChoiceList} from '../../../components/restaurants/RestaurantChoiceList';
import type {OrderCreate, OrderMode} from '../../../definitions/api';
import type {ScreenParams} from '../../../definitions/screenParams';
import {getDeadlineAfter} from '../../../entities/deadline';
import {useCurrentGroup} from '../../../hooks/useCurrentGroup';
import {useHasPassed} from '../../../hooks/useDeadline';
import {useFormMutation} from '../../../hooks/useFormMutation';
import {useNavigator} from '../../../hooks/useNavigator';
import {useServerClock} from '../../../hooks/useServerClock';
import {useTopBar} from '../../../hooks/useTopBar';
import {api} from '../../../services/api/api';
import {OrderModeControl} from '../OrderModeControl';
import {ChosenRestaurantCard} from './ChosenRestaurantCard';

const DEFAULT_DURATION_MINUTES = 30;

export function StartOrderScreen({restaurantId: initialRestaurantId}: ScreenParams['StartOrder']): ReactElement {
    const {t} = useTranslation(['order', 'restaurants']);
    const navigator = useNavigator();
    const groupId = useCurrentGroup().id;
    const getServerTime = useServerClock();
    const [clientId] = useState(() => createUuid());
    const [restaurantId, setRestaurantId] = useState(initialRestaurantId);
    const [mode, setMode] = useState<OrderMode>('delivery');
    const [deadline, setDeadline] = useState(() => getDeadlineAfter(getServerTime(), DEFAULT_DURATION_MINUTES));
    const [pickupTime, setPickupTime] = useState<string | null>(null);
    const [startOrder, isStarting, error] = useFormMutation(api.endpoints.startOrder);
    const hasDeadlinePassed = useHasPassed(deadline);
    const restaurant = api.endpoints.listRestaurants
        .useQuery({groupId})
        .currentData?.find(({id}) => id === restaurantId);
    useTopBar({title: t('start.title'), subtitle: restaurant ? undefined : t('start.chooseRestaurant')});

    async function submitOrder(orderCreate: OrderCreate): Promise<void> {
        const result = await startOrder({groupId, orderCreate});
        if (result) {
            navigator.openDetail('Order', {orderId: result.data.id});
        }
    }

    if (!restaurant) {
        const addRestaurant = (): void => navigator.showModal('RestaurantEditor', {});
        return (
            <Screen
                scroll={false}
                footer={<SecondaryButton icon="plus" title={t('restaurants:list.add')} onPress={addRestaurant} />}>
                <RestaurantChoiceList onSelect={({id}) => setRestaurantId(id)} />
            </Screen>
        );
    }
    const values = {
        clientId,
        restaurantId: restaurant.id,
        mode,
        deadline,
        pickupTime: mode === 'pickup' ? pickupTime : null,
    };
    return (
        <Screen
            footerHint={t('start.hint')}
            footerError={error}
            footer={
                <PrimaryButton
                    title={t('start.submit')}
                    busy={isStarting}
                    disabled={hasDeadlinePassed}
                    onPress={() => submitOrder(values)}
                />
            }>
            <ChosenRestaurantCard restaurant={restaurant} onChange={() => setRestaurantId(undefined)} />
            <OrderModeControl value={mode} onChange={setMode} />
            <DeadlineField label={t('deadline.label')} value={deadline} onChange={setDeadline} />
            {mode === 'pickup' && (
                <DateTimeField
                    mode="time"
                    compact={false}
                    label={t('pickupTime.label')}
                    placeholder={t('pickupTime.unset')}
                    hint={t('start.pickupTimeHint')}
                    value={pickupTime}
                    onChange={setPickupTime}
                />
            )}
        </Screen>
    );
}
