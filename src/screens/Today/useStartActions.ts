import {useTranslation} from 'react-i18next';

import type {ButtonProps} from '../../components/buttons/LabeledButton';
import {useNavigator} from '../../hooks/useNavigator';

export function useStartActions(): Record<'startOrder' | 'startPoll', ButtonProps> {
    const {t} = useTranslation('today');
    const navigator = useNavigator();
    return {
        startOrder: {icon: 'shopping-bag', title: t('startOrder'), onPress: () => navigator.showModal('StartOrder')},
        startPoll: {icon: 'vote', title: t('startPoll'), onPress: () => navigator.showSheet('StartPoll')},
    };
}
