import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../components/layout/ListCard';
import {ListItem} from '../../components/layout/ListItem';
import type {PollProps} from '../../components/poll/PollProps';
import type {TodayMember} from '../../definitions/api';
import {hasOptedOut} from '../../entities/orderMember';
import {listUnansweredMembers} from '../../entities/poll';
import {sortUserFirst} from '../../entities/userNames';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormatters} from '../../hooks/useFormatters';
import {useUserNames} from '../../hooks/useUserNames';

const MAX_NAME_COUNT = 50;

/** Names the members who have not answered, and those who have opted out. Empty without such members. */
export function NonVotersCard({today, poll}: PollProps): ReactElement | null {
    const {t} = useTranslation('poll');
    const {formatList} = useFormatters();
    const {getName} = useUserNames(today.members);
    const userId = useCurrentUser().id;
    const unansweredMembers = listUnansweredMembers(today, poll);
    const optedOutMembers = today.members.filter(({id}) => hasOptedOut(today, id));

    function formatNames(members: TodayMember[]): string {
        const memberIds = members.map(({id}) => id);
        return formatList(sortUserFirst(memberIds, userId).map(getName), MAX_NAME_COUNT);
    }

    if (unansweredMembers.length + optedOutMembers.length === 0) {
        return null;
    }
    return (
        <ListCard>
            {unansweredMembers.length > 0 && (
                <ListItem
                    icon="hourglass"
                    title={t('participation.unanswered')}
                    subtitle={formatNames(unansweredMembers)}
                />
            )}
            {optedOutMembers.length > 0 && (
                <ListItem icon="user-x" title={t('participation.optedOut')} subtitle={formatNames(optedOutMembers)} />
            )}
        </ListCard>
    );
}
