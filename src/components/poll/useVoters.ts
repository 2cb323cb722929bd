import {useTranslation} from 'react-i18next';

import type {UserSummary} from '../../definitions/api';
import {sortUserFirst} from '../../entities/userNames';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormatters} from '../../hooks/useFormatters';
import {useUserNames} from '../../hooks/useUserNames';
import type {PollOptionProps} from './PollProps';

const MAX_NAME_COUNT = 30;

export interface Voters {
    users: UserSummary[];
    /** "You, Jonas and Priya" */
    text: string;
}

/** The option's voters, the current user first. */
export function useVoters({today, poll, option}: PollOptionProps): Voters {
    const {t} = useTranslation('poll');
    const {formatList} = useFormatters();
    const {getName, getUser} = useUserNames(today.members);
    const voterIds = sortUserFirst(option.voterIds, useCurrentUser().id);
    const emptyText = t(`option.noVotes.${poll.status}`);
    return {
        users: voterIds.map(getUser),
        text: voterIds.length > 0 ? formatList(voterIds.map(getName), MAX_NAME_COUNT) : emptyText,
    };
}
