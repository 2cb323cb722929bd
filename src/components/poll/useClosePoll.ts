import {useTranslation} from 'react-i18next';

import type {Poll, PollOption} from '../../definitions/api';
import {needsVolunteer} from '../../entities/poll';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useFormatters} from '../../hooks/useFormatters';
import {useNavigator} from '../../hooks/useNavigator';
import {api} from '../../services/api/api';

/** Closes a poll before its deadline, after a confirmation that names the outcome. */
export function useClosePoll(): [closePoll: (poll: Poll) => Promise<void>, isPending: boolean] {
    const {t} = useTranslation('poll');
    const {formatList} = useFormatters();
    const navigator = useNavigator();
    const [sendRequest, isPending] = useApiMutation(api.endpoints.closePoll);
    const formatNames = (options: PollOption[]): string => formatList(options.map(({restaurant}) => restaurant.name));

    function describeOutcome({options}: Poll): string {
        const restaurants = formatNames(options.filter(({volunteerId}) => volunteerId));
        const dropped = formatNames(options.filter(needsVolunteer));
        if (!restaurants) {
            return t('close.noOrder');
        }
        return dropped ? t('close.ordersAndDropped', {restaurants, dropped}) : t('close.orders', {restaurants});
    }

    async function closePoll(poll: Poll): Promise<void> {
        const confirmation = {
            title: t('close.title'),
            message: describeOutcome(poll),
            confirmLabel: t('close.confirm'),
        };
        if (await navigator.confirm(confirmation)) {
            await sendRequest({pollId: poll.id});
        }
    }
    return [closePoll, isPending];
}
