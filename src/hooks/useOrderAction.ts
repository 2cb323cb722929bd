import {useTranslation} from 'react-i18next';

import type {ButtonProps} from '../components/buttons/LabeledButton';
import type {Order} from '../definitions/api';
import {listCheckableItems, listMissingItems} from '../entities/orderArrival';
import {getNextStep, type OrderStep, skipOutdatedStep} from '../entities/orderStep';
import {api} from '../services/api/api';
import {openLink} from '../services/links/openLink';
import {selectToday} from '../store/selectors';
import {useApiMutation} from './useApiMutation';
import {useAppSelector} from './useAppSelector';
import {useCurrentUser} from './useCurrentUser';
import {useNavigator} from './useNavigator';
import {useOrderStatus} from './useOrderStatus';

/** The current user's next step in `order`, as the props of a `PrimaryButton`. */
export function useOrderAction(order: Order): ButtonProps {
    const {t} = useTranslation('order');
    const navigator = useNavigator();
    const currentDate = useAppSelector(state => selectToday(state)?.date);
    const userId = useCurrentUser().id;
    const step = skipOutdatedStep(getNextStep(order, useOrderStatus(order), userId), order, currentDate);
    const [claimOrder, isClaiming] = useApiMutation(api.endpoints.claimOrder);
    const [setStatus, isSettingStatus] = useApiMutation(api.endpoints.setOrderStatus);
    const [confirmItems, isConfirming] = useApiMutation(api.endpoints.confirmUncheckedItems);
    const orderId = order.id;
    const openOrder = (): void => navigator.openDetail('Order', {orderId});
    const openDishes = (): void => navigator.openDetail('Order', {orderId, initialTab: 'dishes'});

    async function confirmArrival(): Promise<void> {
        if (await confirmItems({orderId})) {
            // A link, because the snackbar can outlast this screen and its navigator.
            const action = {label: t('steps.changeArrival'), onPress: () => openLink(`/orders/${orderId}/arrival`)};
            navigator.showSnackbar({message: t('steps.arrivalConfirmed'), action});
        }
    }

    const buttons: Record<OrderStep, Pick<ButtonProps, 'icon' | 'onPress'>> = {
        addItems: {icon: 'plus', onPress: openOrder},
        claim: {icon: 'hand', onPress: () => claimOrder({orderId})},
        review: {icon: 'clipboard-list', onPress: openDishes},
        place: {icon: 'phone', onPress: openDishes},
        markDelivered: {icon: 'utensils', onPress: () => setStatus({orderId, orderStatusInput: {status: 'delivered'}})},
        confirmArrival: {icon: 'check-check', onPress: confirmArrival},
        settle: {icon: 'euro', onPress: () => navigator.openDetail('Settle', {orderId})},
        viewShare: {icon: 'receipt-text', onPress: () => navigator.openDetail('MyShare', {orderId})},
        viewOrder: {icon: 'clipboard-list', onPress: openOrder},
    };
    const hasMissingItems = listMissingItems(listCheckableItems(order, userId)).length > 0;
    const title = t(step === 'confirmArrival' && hasMissingItems ? 'steps.confirmRemaining' : `steps.${step}`);
    return {...buttons[step], title, busy: isClaiming || isSettingStatus || isConfirming};
}
