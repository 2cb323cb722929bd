import {useTranslation} from 'react-i18next';

import type {Poll, PollOption, UserSummary} from '../../definitions/api';
import {sortUserFirst} from '../../entities/userNames';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormatters} from '../../hooks/useFormatters';
import {useUserNames} from '../../hooks/useUserNames';

const MAX_NAME_COUNT = 30;

export interface Voters {
    users: UserSummary[];
    /** "You, Jonas and Priya" */
    text: string;
}

/** The option's voters, the current user first. */
export function useVoters(option: PollOption, members: UserSummary[], pollStatus: Poll['status']): Voters {
    const {t} = useTranslation('poll');
    const {formatList} = useFormatters();
    const {getName, getUser} = useUserNames(members);
    const voterIds = sortUserFirst(option.voterIds, useCurrentUser().id);
    const emptyText = t(`option.noVotes.${pollStatus}`);
    return {
        users: voterIds.map(getUser),
        text: voterIds.length > 0 ? formatList(voterIds.map(getName), MAX_NAME_COUNT) : emptyText,
    };
}
