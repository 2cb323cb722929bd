import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CuisineTile} from '../../components/illustrations/CuisineTile';
import {ListCard} from '../../components/layout/ListCard';
import {ListItem} from '../../components/layout/ListItem';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {isUnsettled} from '../../entities/order';
import {useFormatters} from '../../hooks/useFormatters';
import {useNavigator} from '../../hooks/useNavigator';
import {api} from '../../services/api/api';

/** A former member has no Today, and reaches their placed orders here. */
export function UnsettledOrders({groupId}: {groupId: string}): ReactElement | null {
    const {t} = useTranslation('ledger');
    const {formatLongDate} = useFormatters();
    const navigator = useNavigator();
    const pages = api.endpoints.listOrderPages.useInfiniteQuery({groupId}).currentData?.pages ?? [];
    const orders = pages.flatMap(page => page.orders).filter(({status}) => isUnsettled(status));
    return orders.length === 0 ? null : (
        <>
            <SectionHeader title={t('unsettledOrders')} />
            <ListCard>
                {orders.map(({id, date, restaurant}) => (
                    <ListItem
                        key={id}
                        leading={<CuisineTile cuisine={restaurant.cuisine} size="sm" />}
                        title={restaurant.name}
                        subtitle={formatLongDate(date)}
                        onPress={() => navigator.openDetail('Order', {orderId: id})}
                    />
                ))}
            </ListCard>
        </>
    );
}
