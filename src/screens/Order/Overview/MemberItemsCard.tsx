import type {ReactElement} from 'react';

import {Amount} from '../../../components/Amount';
import {Avatar} from '../../../components/Avatar';
import {UnsentLabel} from '../../../components/feedback/UnsentLabel';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {SecondaryContent} from '../../../components/layout/SecondaryContent';
import {QuantityTile} from '../../../components/QuantityTile';
import type {Order, OrderItem} from '../../../definitions/api';
import type {NonEmptyArray} from '../../../entities/groupBy';
import {getChargedCents} from '../../../entities/orderArrival';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {useUnsentItemIds} from '../../../hooks/useUnsentItemIds';
import {useUserNames} from '../../../hooks/useUserNames';
import {makeStyles} from '../../../styles/makeStyles';
import {ArrivalStatusText} from '../Arrival/ArrivalStatusText';
import {useItemActions} from './useItemActions';

interface MemberItemsCardProps {
    order: Order;
    /** The items of one member. */
    items: NonEmptyArray<OrderItem>;
    canEdit: boolean;
    isFirst: boolean;
}

export function MemberItemsCard({order, items, canEdit, isFirst}: MemberItemsCardProps): ReactElement {
    const styles = useStyles();
    const {getFullName, getUser} = useUserNames(order.users);
    const getItemPressHandler = useItemActions(order, canEdit);
    const isNarrow = useIsNarrowLayout();
    const unsentIds = useUnsentItemIds();
    const [{userId}] = items;
    return (
        <ListCard style={!isFirst && styles.belowCard}>
            <ListItem
                tone="neutral"
                leading={<Avatar person={getUser(userId)} />}
                title={getFullName(userId)}
                trailing={<Amount cents={getChargedCents(items)} />}
            />
            {items.map(item => (
                <ListItem
                    key={item.id}
                    leading={<QuantityTile quantity={item.quantity} />}
                    title={item.name}
                    subtitle={
                        <>
                            <SecondaryContent>{item.note}</SecondaryContent>
                            {unsentIds.includes(item.id) && <UnsentLabel />}
                            {item.arrivedQuantity !== null && <ArrivalStatusText item={item} />}
                        </>
                    }
                    trailing={<Amount variant="body" color="textSecondary" cents={getChargedCents([item])} />}
                    chevron={canEdit && !isNarrow}
                    onPress={getItemPressHandler(item)}
                />
            ))}
        </ListCard>
    );
}

const useStyles = makeStyles(({spacing}) => ({belowCard: {marginTop: spacing.cardGap}}));
