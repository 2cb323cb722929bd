import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AvatarStack} from '../../../components/AvatarStack';
import {CardSection} from '../../../components/layout/CardSection';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {RemindButton} from '../../../components/notifications/RemindButton';
import type {Order} from '../../../definitions/api';
import {listUndecidedMembers} from '../../../entities/lunch';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useFormatters} from '../../../hooks/useFormatters';
import {useUserNames} from '../../../hooks/useUserNames';
import {selectToday} from '../../../store/selectors';

const MAX_NAME_COUNT = 3;

/** Names the members whom `order` waits for. Empty if there are none. */
export function WaitingMembers({order}: {order: Order}): ReactElement | null {
    const {t} = useTranslation('order');
    const {formatList} = useFormatters();
    const today = useAppSelector(selectToday);
    const {getName} = useUserNames(today?.members ?? order.users);
    const members = today ? listUndecidedMembers(today, order) : [];
    if (members.length === 0) {
        return null;
    }
    const names = members.map(({id}) => getName(id));
    return (
        <ListCard>
            <ListItem
                title={t('overview.undecided', {count: members.length})}
                subtitle={t('overview.waiting', {names: formatList(names, MAX_NAME_COUNT)})}
                trailing={<AvatarStack people={members} size="sm" />}
            />
            <CardSection>
                <RemindButton kind="deadline_reminder" orderId={order.id} recipients={members} />
            </CardSection>
        </ListCard>
    );
}
