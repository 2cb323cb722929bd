import {useTranslation} from 'react-i18next';

import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useUserNames} from '../../hooks/useUserNames';
import type {PollOptionProps} from './PollProps';

export function useVolunteerText({today, option: {volunteerId}}: PollOptionProps): string {
    const {t} = useTranslation('poll');
    const {getName} = useUserNames(today.members);
    const userId = useCurrentUser().id;
    if (volunteerId === null) {
        return t('volunteer.none');
    }
    return volunteerId === userId ? t('volunteer.own') : t('volunteer.member', {name: getName(volunteerId)});
}
