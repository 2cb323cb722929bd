import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Order} from '../../definitions/api';
import {useNavigator} from '../../hooks/useNavigator';
import {useOrderMessages} from '../../hooks/useOrderMessages';
import {useUserNames} from '../../hooks/useUserNames';
import {AppText} from '../AppText';
import {Avatar} from '../Avatar';
import {ListCard} from '../layout/ListCard';
import {ListItem} from '../layout/ListItem';

/** Previews the order's last message and opens the thread. Empty once the message has been read there. */
export function UnreadMessageCard({order}: {order: Order}): ReactElement | null {
    const {t} = useTranslation('order');
    const navigator = useNavigator();
    const {getName, getUser} = useUserNames(order.users);
    const {unreadMessage} = useOrderMessages(order);
    if (!unreadMessage) {
        return null;
    }
    return (
        <ListCard>
            <ListItem
                leading={<Avatar person={getUser(unreadMessage.userId)} />}
                title={t('messages.unread', {name: getName(unreadMessage.userId)})}
                subtitle={
                    <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
                        {unreadMessage.text}
                    </AppText>
                }
                onPress={() => navigator.openDetail('OrderMessages', {orderId: order.id})}
            />
        </ListCard>
    );
}
