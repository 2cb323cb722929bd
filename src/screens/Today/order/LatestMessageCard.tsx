import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {IconTile} from '../../../components/IconTile';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import type {Order} from '../../../definitions/api';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigator} from '../../../hooks/useNavigator';
import {useUserNames} from '../../../hooks/useUserNames';

export function LatestMessageCard({order}: {order: Order}): ReactElement | null {
    const {t} = useTranslation('today');
    const navigator = useNavigator();
    const {getName} = useUserNames(order.users);
    const {blockedUserIds} = useCurrentUser();
    const messages = order.messages.filter(({userId}) => !blockedUserIds.includes(userId));
    const message = messages.at(-1);
    if (!message) {
        return null;
    }
    return (
        <ListCard>
            <ListItem
                leading={<IconTile icon="message-circle" tone="accent" />}
                title={t('order.messages', {count: messages.length})}
                subtitle={
                    <AppText variant="secondary" numberOfLines={2}>
                        {t('order.latestMessage', {name: getName(message.userId), text: message.text})}
                    </AppText>
                }
                onPress={() => navigator.openDetail('OrderMessages', {orderId: order.id})}
            />
        </ListCard>
    );
}
