import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {listUnansweredMembers} from '../../entities/poll';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormatters} from '../../hooks/useFormatters';
import {useUserNames} from '../../hooks/useUserNames';
import {AvatarStack} from '../AvatarStack';
import {Icon} from '../Icon';
import {ListCard} from '../layout/ListCard';
import {ListItem} from '../layout/ListItem';
import type {PollProps} from './PollProps';

const MAX_LARGE_AVATAR_COUNT = 2;

interface ParticipationCardProps extends PollProps {
    maxNameCount: number;
}

/** How many members have answered the poll, and who has not. */
export function ParticipationCard({today, poll, maxNameCount}: ParticipationCardProps): ReactElement {
    const {t} = useTranslation('poll');
    const {formatList} = useFormatters();
    const {getName} = useUserNames(today.members);
    const userId = useCurrentUser().id;
    const members = listUnansweredMembers(today, poll);
    const total = today.members.length;
    const otherNames = members.filter(({id}) => id !== userId).map(({id}) => getName(id));
    const names = otherNames.length < members.length ? [t('participation.you'), ...otherNames] : otherNames;
    return (
        <ListCard>
            {members.length === 0 ? (
                <ListItem leading={<Icon name="circle-check" color="positive" />} title={t('participation.complete')} />
            ) : (
                <ListItem
                    title={t('participation.answered', {count: total - members.length, total})}
                    subtitle={t('participation.waiting', {names: formatList(names, maxNameCount)})}
                    trailing={
                        <AvatarStack people={members} size={members.length > MAX_LARGE_AVATAR_COUNT ? 'sm' : 'md'} />
                    }
                />
            )}
        </ListCard>
    );
}
