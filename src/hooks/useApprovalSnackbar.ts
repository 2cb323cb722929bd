import {useTranslation} from 'react-i18next';

import {useEnterGroup} from './useEnterGroup';
import {useJoinApproval} from './useJoinApproval';
import {useNavigator} from './useNavigator';

/** Announces an approved join request without taking the user out of the group that they are using. */
export function useApprovalSnackbar(): void {
    const {t} = useTranslation('join');
    const navigator = useNavigator();
    const enterGroup = useEnterGroup();
    useJoinApproval(({id, name}) =>
        navigator.showSnackbar({
            message: t('approved.message', {name}),
            action: {label: t('approved.open'), onPress: () => enterGroup(id)},
        }),
    );
}
