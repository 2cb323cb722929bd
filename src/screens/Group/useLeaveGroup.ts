import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../hooks/useApiMutation';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {useNavigator} from '../../hooks/useNavigator';
import {api} from '../../services/api/api';

/** Leaves the current group after a confirmation. The navigation then closes the group's screens by itself. */
export function useLeaveGroup(): [leaveGroup: () => Promise<void>, isPending: boolean] {
    const {t} = useTranslation('group');
    const navigator = useNavigator();
    const {id: groupId, name, memberCount} = useCurrentGroup();
    const [leaveGroup, isPending] = useApiMutation(api.endpoints.leaveGroup);

    async function confirmLeave(): Promise<void> {
        const isConfirmed = await navigator.confirm({
            title: t('leave.title', {name}),
            message: t(memberCount === 1 ? 'leave.lastMemberMessage' : 'leave.message'),
            confirmLabel: t('leave.confirm'),
            destructive: true,
        });
        if (isConfirmed && (await leaveGroup({groupId}))) {
            navigator.showSnackbar({message: t('leave.done', {name})});
        }
    }

    return [confirmLeave, isPending];
}
