import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../../components/Amount';
import {Avatar} from '../../../components/Avatar';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {Order} from '../../../definitions/api';
import {formatItemNames, getTotalCents, listOwnerIds, listUserItems} from '../../../entities/order';
import {listChargedItems} from '../../../entities/orderArrival';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useUserNames} from '../../../hooks/useUserNames';

const COLLAPSED_ROW_COUNT = 5;

/** One row for each other member with items. Empty without such members. */
export function OtherItemsCard({order}: {order: Order}): ReactElement | null {
    const {t} = useTranslation('today');
    const {getName, getUser} = useUserNames(order.users);
    const [isExpanded, setIsExpanded] = useState(false);
    const ownId = useCurrentUser().id;
    const userIds = listOwnerIds(order.items).filter(userId => userId !== ownId);
    const visibleIds = isExpanded ? userIds : userIds.slice(0, COLLAPSED_ROW_COUNT);
    const hiddenCount = userIds.length - visibleIds.length;
    if (userIds.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title={t('otherItems.title')} />
            <ListCard>
                {visibleIds.map(userId => {
                    const items = listChargedItems(listUserItems(order, userId));
                    return (
                        <ListItem
                            key={userId}
                            leading={<Avatar person={getUser(userId)} />}
                            title={getName(userId)}
                            subtitle={items.length > 0 ? formatItemNames(items) : t('ownItems.missing')}
                            trailing={<Amount cents={getTotalCents(items)} />}
                        />
                    );
                })}
                {hiddenCount > 0 && (
                    <ListItem
                        icon="chevron-down"
                        chevron={false}
                        title={t('otherItems.showAll', {count: hiddenCount})}
                        titleColor="accentText"
                        onPress={() => setIsExpanded(true)}
                    />
                )}
            </ListCard>
        </>
    );
}
