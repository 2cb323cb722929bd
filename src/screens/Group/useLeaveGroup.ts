import {useTranslation} from 'react-i18next';

import {isLastAdminWithMembers} from '../../entities/today';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNavigator} from '../../hooks/useNavigator';
import {api} from '../../services/api/api';
import {selectToday} from '../../store/selectors';

/** Leaves the current group after a confirmation. The navigation then closes the group's screens by itself. */
export function useLeaveGroup(): [leaveGroup: () => Promise<void>, isPending: boolean] {
    const {t} = useTranslation(['group', 'errors']);
    const navigator = useNavigator();
    const {id: groupId, name, memberCount} = useCurrentGroup();
    const [leaveGroup, isPending] = useApiMutation(api.endpoints.leaveGroup);
    const today = useAppSelector(selectToday);
    const userId = useCurrentUser().id;

    async function promptForNewAdmin(): Promise<void> {
        const isConfirmed = await navigator.confirm({
            title: t('leave.lastAdmin.title'),
            message: t('errors:last_admin'),
            confirmLabel: t('leave.lastAdmin.confirm'),
        });
        if (isConfirmed) {
            navigator.push('Members');
        }
    }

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

    return [today && isLastAdminWithMembers(today, userId) ? promptForNewAdmin : confirmLeave, isPending];
}
