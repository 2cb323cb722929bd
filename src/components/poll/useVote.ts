import {useTranslation} from 'react-i18next';
import type {PressableProps} from 'react-native';

import type {PollOption} from '../../definitions/api';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useIsUnsent} from '../../hooks/useIsUnsent';
import {addVote, removeVote} from '../../services/outbox/operations';

interface Vote {
    hasVoted: boolean;
    isUnsent: boolean;
    /** The props of the `Touchable` that adds or removes the vote. */
    toggleProps: Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked' | 'onPress'>;
}

/** The current user's vote for `option`. `description` ends the toggle's accessible name. */
export function useVote(groupId: string, option: PollOption, description: string): Vote {
    const {t} = useTranslation('poll');
    const dispatch = useAppDispatch();
    const hasVoted = option.voterIds.includes(useCurrentUser().id);
    const isUnsent = useIsUnsent(({op}) => 'optionId' in op && op.optionId === option.id);
    const toggleVote = hasVoted ? removeVote : addVote;
    return {
        hasVoted,
        isUnsent,
        toggleProps: {
            // Not a radio button in single mode either, because a second press removes the vote.
            role: 'checkbox',
            'aria-label': t('option.label', {
                restaurant: option.restaurant.name,
                count: option.voterIds.length,
                description,
            }),
            'aria-checked': hasVoted,
            onPress: () => dispatch(toggleVote(groupId, option.id)),
        },
    };
}
