import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CompactButton} from '../../../components/buttons/CompactButton';
import {Banner} from '../../../components/feedback/Banner';
import {useOpenPollNotice} from '../../../components/poll/useOpenPollNotice';
import type {RestaurantListItem} from '../../../definitions/api';
import {isClosedOn} from '../../../entities/restaurantList';
import {listCollectingOrders} from '../../../entities/today';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNavigator} from '../../../hooks/useNavigator';
import {selectToday} from '../../../store/selectors';
import {CuisineCard} from '../CuisineCard';

interface ChosenRestaurantCardProps {
    restaurant: RestaurantListItem;
    onChange: () => void;
}

/** The restaurant of a new order, and the reasons to reconsider it. */
export function ChosenRestaurantCard({restaurant, onChange}: ChosenRestaurantCardProps): ReactElement {
    const {t} = useTranslation('order');
    const {formatAmount} = useFormatters();
    const navigator = useNavigator();
    const today = useAppSelector(selectToday);
    const openOrder = today && listCollectingOrders(today).find(order => order.restaurant.id === restaurant.id);
    const pollNotice = useOpenPollNotice(restaurant.id);
    const minimum =
        restaurant.minOrderCents > 0
            ? t('minimum.amount', {amount: formatAmount(restaurant.minOrderCents)})
            : undefined;
    return (
        <>
            <CuisineCard cuisine={restaurant.cuisine} title={restaurant.name} message={minimum}>
                <CompactButton
                    variant="surface"
                    tone="accent"
                    title={t('start.changeRestaurant')}
                    label={t('start.changeRestaurantLabel')}
                    onPress={onChange}
                />
            </CuisineCard>
            {isClosedOn(restaurant, today?.date) && (
                <Banner tone="warning" message={t('start.closedToday', {restaurant: restaurant.name})} />
            )}
            {pollNotice && !openOrder ? <Banner message={pollNotice} /> : null}
            {openOrder && (
                <Banner
                    message={t('start.alreadyOpen')}
                    action={{
                        label: t('start.joinOrder'),
                        onPress: () => navigator.openDetail('Order', {orderId: openOrder.id}),
                    }}
                />
            )}
        </>
    );
}
