import {useTranslation} from 'react-i18next';

import {findOpenPoll} from '../../entities/today';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useFormatters} from '../../hooks/useFormatters';
import {selectServerToday} from '../../store/selectors';

/** Says when ordering starts if the restaurant is in the open poll, so that nobody starts a duplicate order by mistake. */
export function useOpenPollNotice(restaurantId: string): string | undefined {
    const {t} = useTranslation('poll');
    const {formatTime} = useFormatters();
    const deadline = useAppSelector(state => {
        const today = selectServerToday(state);
        const poll = today && findOpenPoll(today);
        return poll?.options.some(({restaurant}) => restaurant.id === restaurantId) ? poll.deadline : undefined;
    });
    return deadline && t('restaurantNotice', {time: formatTime(deadline)});
}
