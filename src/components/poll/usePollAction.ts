import {useTranslation} from 'react-i18next';

import type {PollStep} from '../../entities/poll';
import {useNavigator} from '../../hooks/useNavigator';
import type {ButtonProps} from '../buttons/LabeledButton';
import type {PollProps} from './PollProps';
import {useAddVolunteer} from './useAddVolunteer';
import {useClosePoll} from './useClosePoll';

/** `step` as the props of a `PrimaryButton`. */
export function usePollAction({today, poll}: PollProps, step: PollStep): ButtonProps {
    const {t} = useTranslation('poll');
    const navigator = useNavigator();
    const [addVolunteer, isVolunteering] = useAddVolunteer({today, poll});
    const [closePoll, isClosing] = useClosePoll();
    switch (step.type) {
        case 'addOption':
            return {
                icon: 'plus',
                title: t('addOption.title'),
                onPress: () => navigator.showModal('AddPollOption', {pollId: poll.id}),
            };
        case 'vote':
            return {icon: 'vote', title: t('steps.vote'), onPress: () => navigator.openDetail('Poll')};
        case 'close':
            return {icon: 'check-check', title: t('steps.close'), busy: isClosing, onPress: () => closePoll(poll)};
        case 'volunteer':
            return {
                icon: 'hand',
                title: t('steps.volunteer', {restaurant: step.option.restaurant.name}),
                numberOfLines: 2,
                busy: isVolunteering,
                onPress: () => addVolunteer(step.option),
            };
        case 'viewMenu':
            return {
                icon: 'book-open',
                title: t('steps.viewMenu'),
                onPress: () => navigator.openDetail('Restaurant', {restaurantId: step.option.restaurant.id}),
            };
    }
}
