import {useTranslation} from 'react-i18next';

import type {ButtonProps} from '../../components/buttons/LabeledButton';
import type {Today} from '../../definitions/api';
import {findDroppedWinner} from '../../entities/poll';
import {useNavigator} from '../../hooks/useNavigator';

export function useStartActions(today: Today): Record<'startOrder' | 'startPoll', ButtonProps> {
    const {t} = useTranslation('today');
    const navigator = useNavigator();
    const restaurantId = findDroppedWinner(today)?.restaurant.id;
    return {
        startOrder: {
            icon: 'shopping-bag',
            title: t('startOrder'),
            onPress: () => navigator.showModal('StartOrder', {restaurantId}),
        },
        startPoll: {icon: 'vote', title: t('startPoll'), onPress: () => navigator.showSheet('StartPoll')},
    };
}
