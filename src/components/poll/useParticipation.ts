import {useTranslation} from 'react-i18next';

import type {TodayMember} from '../../definitions/api';
import {listUnansweredMembers} from '../../entities/poll';
import type {PollProps} from './PollProps';

interface Participation {
    unansweredMembers: TodayMember[];
    /** "6 of 8 have answered" */
    summary: string;
}

export function useParticipation({today, poll}: PollProps): Participation {
    const {t} = useTranslation('poll');
    const unansweredMembers = listUnansweredMembers(today, poll);
    const total = today.members.length;
    const count = total - unansweredMembers.length;
    return {
        unansweredMembers,
        summary: count === total ? t('participation.complete') : t('participation.answered', {count, total}),
    };
}
