import {useTranslation} from 'react-i18next';

import type {PollOption, UserSummary} from '../../definitions/api';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useUserNames} from '../../hooks/useUserNames';

export function useVolunteerText({volunteerId}: PollOption, members: UserSummary[]): string {
    const {t} = useTranslation('poll');
    const {getName} = useUserNames(members);
    const userId = useCurrentUser().id;
    if (volunteerId === null) {
        return t('volunteer.none');
    }
    return volunteerId === userId ? t('volunteer.own') : t('volunteer.member', {name: getName(volunteerId)});
}
