import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../../components/Amount';
import {Badge} from '../../../components/Badge';
import {CuisineTile} from '../../../components/illustrations/CuisineTile';
import {CardRow} from '../../../components/layout/CardRow';
import {ListHeading} from '../../../components/layout/ListHeading';
import {ListItem} from '../../../components/layout/ListItem';
import type {OrderHistoryItem} from '../../../definitions/api';
import {isPlaced} from '../../../entities/order';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNavigator} from '../../../hooks/useNavigator';
import {useUserNames} from '../../../hooks/useUserNames';

interface OrderHistoryRowProps {
    order: OrderHistoryItem;
    /** The dates of the adjacent rows. The rows of one month form a card. */
    previousDate?: string;
    nextDate?: string;
}

export function OrderHistoryRow({order, previousDate, nextDate}: OrderHistoryRowProps): ReactElement {
    const {t} = useTranslation('order');
    const {formatLongDate, formatMonthAndYear} = useFormatters();
    const navigator = useNavigator();
    const userId = useCurrentUser().id;
    const {date, orderer, restaurant, status, memberCount, ownTotalCents} = order;
    const {getName} = useUserNames(orderer ? [orderer] : []);
    const isInOtherMonth = (otherDate?: string): boolean => !otherDate || !moment(otherDate).isSame(date, 'month');
    const details = [
        orderer && t(orderer.id === userId ? 'history.orderedByYou' : 'history.orderedBy', {name: getName(orderer.id)}),
        t('memberCount', {count: memberCount}),
    ];
    return (
        <>
            {isInOtherMonth(previousDate) && <ListHeading title={formatMonthAndYear(date)} isFirst={!previousDate} />}
            <CardRow isFirst={isInOtherMonth(previousDate)} isLast={isInOtherMonth(nextDate)}>
                <ListItem
                    leading={<CuisineTile cuisine={restaurant.cuisine} size="sm" />}
                    chevron={false}
                    overline={formatLongDate(date)}
                    title={restaurant.name}
                    subtitle={isPlaced(status) ? details.filter(Boolean).join(' · ') : undefined}
                    trailing={
                        status === 'settled' ? (
                            ownTotalCents !== null && <Amount cents={ownTotalCents} />
                        ) : (
                            <Badge text={t(`status.${status}`)} tone={status === 'cancelled' ? 'neutral' : 'warning'} />
                        )
                    }
                    onPress={() => navigator.push('Order', {orderId: order.id})}
                />
            </CardRow>
        </>
    );
}
