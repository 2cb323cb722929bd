import {useTranslation} from 'react-i18next';

import type {UserSummary} from '../../definitions/api';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormatters} from '../../hooks/useFormatters';
import {useUserNames} from '../../hooks/useUserNames';
import type {PollOptionProps} from './PollProps';

const MAX_NAME_COUNT = 20;

export interface Voters {
    users: UserSummary[];
    /** "You, Jonas and Priya" */
    text: string;
}

/** The option's voters, the current user first. */
export function useVoters({today, option}: PollOptionProps): Voters {
    const {t} = useTranslation('poll');
    const {formatList} = useFormatters();
    const {getName, getUser} = useUserNames(today.members);
    const userId = useCurrentUser().id;
    const voterIds = [...option.voterIds.filter(id => id === userId), ...option.voterIds.filter(id => id !== userId)];
    return {
        users: voterIds.map(getUser),
        text: voterIds.length > 0 ? formatList(voterIds.map(getName), MAX_NAME_COUNT) : t('option.noVotes'),
    };
}
