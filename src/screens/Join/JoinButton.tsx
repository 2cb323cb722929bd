import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import type {GroupSummary} from '../../definitions/api';
import type {OpenScreen} from '../../definitions/AppNavigator';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useEnterGroup} from '../../hooks/useEnterGroup';
import {api} from '../../services/api/api';

interface JoinButtonProps {
    inviteToken: string;
    group: GroupSummary;
    /** Opens the pending request, which is what the link creates for a user whom an admin removed. */
    openScreen: OpenScreen;
}

export function JoinButton({inviteToken, group, openScreen}: JoinButtonProps): ReactElement {
    const {t} = useTranslation('join');
    const enterGroup = useEnterGroup();
    const [joinGroup, isPending] = useApiMutation(api.endpoints.joinGroup);

    async function acceptInvite(): Promise<void> {
        const result = await joinGroup({inviteInput: {inviteToken}});
        if (result?.data.status === 'active') {
            enterGroup(group.id);
        } else if (result) {
            openScreen('JoinRequest', {groupId: group.id});
        }
    }

    const title = t(group.status === 'active' ? 'invite.open' : 'invite.join', {name: group.name});
    return <PrimaryButton title={title} busy={isPending} onPress={acceptInvite} />;
}
