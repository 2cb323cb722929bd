import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AvatarStack} from '../../../components/AvatarStack';
import {Icon} from '../../../components/Icon';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import type {PollProps} from '../../../components/poll/PollProps';
import {useParticipation} from '../../../components/poll/useParticipation';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {useUserNames} from '../../../hooks/useUserNames';

const MAX_NAME_COUNT = 3;
const MAX_LARGE_AVATAR_COUNT = 2;

export function ParticipationCard({today, poll}: PollProps): ReactElement {
    const {t} = useTranslation('poll');
    const {formatList} = useFormatters();
    const {getName} = useUserNames(today.members);
    const isNarrow = useIsNarrowLayout();
    const userId = useCurrentUser().id;
    const {unansweredMembers: members, summary} = useParticipation({today, poll});
    const otherNames = members.filter(({id}) => id !== userId).map(({id}) => getName(id));
    const names = otherNames.length < members.length ? [t('participation.you'), ...otherNames] : otherNames;
    return (
        <ListCard>
            {members.length === 0 ? (
                <ListItem leading={<Icon name="circle-check" color="positive" />} title={summary} />
            ) : (
                <ListItem
                    title={summary}
                    subtitle={t('participation.waiting', {names: formatList(names, MAX_NAME_COUNT)})}
                    trailing={
                        !isNarrow && (
                            <AvatarStack
                                people={members}
                                size={members.length > MAX_LARGE_AVATAR_COUNT ? 'sm' : 'md'}
                            />
                        )
                    }
                />
            )}
        </ListCard>
    );
}
