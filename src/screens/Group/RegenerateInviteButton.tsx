import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {TextButton} from '../../components/buttons/TextButton';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {useNavigator} from '../../hooks/useNavigator';
import {api} from '../../services/api/api';

/** Null unless the user is an admin. */
export function RegenerateInviteButton(): ReactElement | null {
    const {t} = useTranslation('group');
    const navigator = useNavigator();
    const {id: groupId, role} = useCurrentGroup();
    const [regenerateInviteToken, isPending] = useApiMutation(api.endpoints.regenerateInviteToken);

    async function confirmRegeneration(): Promise<void> {
        const isConfirmed = await navigator.confirm({
            title: t('invite.regenerate.title'),
            message: t('invite.regenerate.message'),
            confirmLabel: t('invite.regenerate.confirm'),
            destructive: true,
        });
        if (isConfirmed && (await regenerateInviteToken({groupId}))) {
            navigator.showSnackbar({message: t('invite.regenerate.done')});
        }
    }

    return role === 'admin' ? (
        <TextButton title={t('invite.regenerate.action')} busy={isPending} onPress={confirmRegeneration} />
    ) : null;
}
