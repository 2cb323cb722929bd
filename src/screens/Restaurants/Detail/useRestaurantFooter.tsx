import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {SecondaryButton} from '../../../components/buttons/SecondaryButton';
import type {FooterProps} from '../../../components/layout/BottomActionBar';
import {useOpenPollNotice} from '../../../components/poll/useOpenPollNotice';
import type {Restaurant} from '../../../definitions/api';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useNavigator} from '../../../hooks/useNavigator';
import {api} from '../../../services/api/api';
import {selectServerToday} from '../../../store/selectors';

/** Restores an archived restaurant, opens its collecting order, or starts one. */
export function useRestaurantFooter({id: restaurantId, archived}: Restaurant): FooterProps {
    const {t} = useTranslation('restaurants');
    const navigator = useNavigator();
    const [restoreRestaurant, isRestoring] = useApiMutation(api.endpoints.restoreRestaurant);
    const pollNotice = useOpenPollNotice(restaurantId);
    const orderId = useAppSelector(
        state =>
            selectServerToday(state)?.orders.find(
                order => order.restaurant.id === restaurantId && order.status === 'collecting',
            )?.id,
    );

    if (archived) {
        return {
            footer: (
                <PrimaryButton
                    icon="archive-restore"
                    title={t('archive.restore')}
                    busy={isRestoring}
                    onPress={() => restoreRestaurant({restaurantId})}
                />
            ),
        };
    }
    if (orderId) {
        return {
            footer: <PrimaryButton title={t('detail.openOrder')} onPress={() => navigator.push('Order', {orderId})} />,
        };
    }
    const StartButton = pollNotice ? SecondaryButton : PrimaryButton;
    return {
        footerHint: pollNotice,
        footer: (
            <StartButton
                icon="shopping-bag"
                title={t('detail.startOrder')}
                onPress={() => navigator.showModal('StartOrder', {restaurantId})}
            />
        ),
    };
}
