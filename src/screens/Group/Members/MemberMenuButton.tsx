import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../components/buttons/IconButton';
import type {Member} from '../../../definitions/api';
import type {MenuAction} from '../../../definitions/AppNavigator';
import {useNavigator} from '../../../hooks/useNavigator';
import {useLeaveGroup} from '../useLeaveGroup';
import {useMemberUpdate} from './useMemberUpdate';

/** The updates that an admin cannot undo alone, which therefore ask first. */
const IRREVERSIBLE_UPDATES = {remove: {status: 'removed'}, demoteSelf: {role: 'member'}} as const;

interface MemberMenuButtonProps {
    member: Member;
    name: string;
    isViewer: boolean;
}

export function MemberMenuButton({member, name, isViewer}: MemberMenuButtonProps): ReactElement {
    const {t} = useTranslation('group');
    const navigator = useNavigator();
    const [updateMember] = useMemberUpdate(member.id);
    const [leaveGroup] = useLeaveGroup();

    async function confirmUpdate(kind: keyof typeof IRREVERSIBLE_UPDATES): Promise<void> {
        const isConfirmed = await navigator.confirm({
            title: t(`members.${kind}.title`, {name}),
            message: t(`members.${kind}.message`),
            confirmLabel: t(`members.${kind}.confirm`),
            destructive: true,
        });
        if (isConfirmed) {
            await updateMember(IRREVERSIBLE_UPDATES[kind], t(`members.${kind}.done`, {name}));
        }
    }

    function listActions(): MenuAction[] {
        if (isViewer) {
            return [
                {label: t('members.demoteSelf.action'), icon: 'shield-off', onPress: () => confirmUpdate('demoteSelf')},
                {label: t('leave.action'), icon: 'log-out', destructive: true, onPress: leaveGroup},
            ];
        }
        const role = member.role === 'admin' ? 'member' : 'admin';
        return [
            {
                label: t(`members.setRole.${role}.action`),
                icon: role === 'admin' ? 'shield-check' : 'shield-off',
                onPress: () => updateMember({role}, t(`members.setRole.${role}.done`, {name})),
            },
            {
                label: t('members.remove.action'),
                icon: 'user-minus',
                destructive: true,
                onPress: () => confirmUpdate('remove'),
            },
        ];
    }

    return (
        <IconButton
            icon="ellipsis"
            color="textSecondary"
            label={t('members.manage', {name})}
            onPress={() => navigator.showActions({title: name, actions: listActions()})}
        />
    );
}
