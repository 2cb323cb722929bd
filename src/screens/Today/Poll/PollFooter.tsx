import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import type {PollProps} from '../../../components/poll/PollProps';
import {usePollAction} from '../../../components/poll/usePollAction';
import {getPollStep} from '../../../entities/poll';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useHasPassed} from '../../../hooks/useDeadline';
import {useNavigator} from '../../../hooks/useNavigator';

export function PollFooter({today, poll}: PollProps): ReactElement | null {
    const {t} = useTranslation('today');
    const navigator = useNavigator();
    const userId = useCurrentUser().id;
    const hasEnded = useHasPassed(poll.deadline);
    const step = getPollStep(today, poll, userId);
    const action = usePollAction({today, poll}, step);
    if (hasEnded) {
        return null;
    }
    // Volunteering for the choice of other members takes a second tap, on the Poll screen.
    if (step.type === 'volunteer' && !step.option.voterIds.includes(userId)) {
        return <PrimaryButton icon="hand" title={t('poll.volunteer')} onPress={() => navigator.openDetail('Poll')} />;
    }
    return <PrimaryButton {...action} />;
}
