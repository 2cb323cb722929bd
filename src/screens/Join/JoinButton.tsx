import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import type {GroupSummary} from '../../definitions/api';
import {useApiMutation} from '../../hooks/useApiMutation';
import {api} from '../../services/api/api';

interface JoinButtonProps {
    inviteToken: string;
    group: GroupSummary;
    /** The status is `pending` for a user whom an admin removed, and `active` otherwise. */
    onJoin: (joinedGroup: GroupSummary) => void;
}

export function JoinButton({inviteToken, group, onJoin}: JoinButtonProps): ReactElement {
    const {t} = useTranslation('join');
    const [joinGroup, isPending] = useApiMutation(api.endpoints.joinGroup);

    async function acceptInvite(): Promise<void> {
        const result = await joinGroup({inviteInput: {inviteToken}});
        if (result) {
            onJoin(result.data);
        }
    }

    const title = t(group.status === 'active' ? 'invite.open' : 'invite.join', {name: group.name});
    return <PrimaryButton title={title} busy={isPending} onPress={acceptInvite} />;
}
