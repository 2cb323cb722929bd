import {useTranslation} from 'react-i18next';

import type {IconName} from '../../../components/Icon';
import type {SetupStepName} from '../../../entities/groupSetup';
import {useNavigator} from '../../../hooks/useNavigator';

interface SetupAction {
    icon: IconName;
    title: string;
    onPress: () => void;
}

export function useSetupActions(): Record<SetupStepName, SetupAction> {
    const {t} = useTranslation('today');
    const navigator = useNavigator();
    return {
        addRestaurant: {
            icon: 'store',
            title: t('setup.addRestaurant.title'),
            onPress: () => navigator.showModal('RestaurantEditor', {}),
        },
        inviteMembers: {
            icon: 'user-plus',
            title: t('setup.inviteMembers.title'),
            onPress: () => navigator.showSheet('GroupInvite'),
        },
        setSchedule: {
            icon: 'calendar-days',
            title: t('setup.setSchedule.title'),
            onPress: () => navigator.openDetail('GroupSettings'),
        },
    };
}
