import {useTranslation} from 'react-i18next';

import {useClosePoll} from '../../components/poll/useClosePoll';
import type {Poll, Today} from '../../definitions/api';
import {findOpenPoll} from '../../entities/today';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {useFormatters} from '../../hooks/useFormatters';
import {useNavigator} from '../../hooks/useNavigator';
import {useTopBar} from '../../hooks/useTopBar';

export function usePollTopBar(today: Today | undefined): void {
    const {t} = useTranslation('poll');
    const {formatTime} = useFormatters();
    const navigator = useNavigator();
    const isAdmin = useCurrentGroup().role === 'admin';
    const [closePoll] = useClosePoll();
    const openPoll = today && findOpenPoll(today);

    function showAdminActions(poll: Poll): void {
        const extendPoll = (): void =>
            navigator.showSheet('ExtendPoll', {pollId: poll.id, currentDeadline: poll.deadline});
        navigator.showActions({
            title: t('manage'),
            actions: [
                {icon: 'timer-reset', label: t('extend.title'), onPress: extendPoll},
                {icon: 'lock', label: t('close.action'), onPress: () => closePoll(poll)},
            ],
        });
    }

    useTopBar({
        title: t('title'),
        subtitle: openPoll && t('closesAt', {time: formatTime(openPoll.deadline)}),
        rightButtons:
            openPoll && isAdmin
                ? [{icon: 'ellipsis', label: t('manage'), onPress: () => showAdminActions(openPoll)}]
                : [],
    });
}
