import {useTranslation} from 'react-i18next';

import type {UserSummary} from '../definitions/api';
import {api} from '../services/api/api';
import {useApiMutation} from './useApiMutation';
import {useNavigator} from './useNavigator';

interface Blocking {
    blockUser: (user: UserSummary) => Promise<void>;
    unblockUser: (user: UserSummary) => Promise<void>;
    isUnblocking: boolean;
}

export function useBlocking(): Blocking {
    const {t} = useTranslation('moderation');
    const navigator = useNavigator();
    const [addBlock] = useApiMutation(api.endpoints.blockUser);
    const [removeBlock, isUnblocking] = useApiMutation(api.endpoints.unblockUser);

    async function blockUser({id: blockedUserId, displayName: name}: UserSummary): Promise<void> {
        const isConfirmed = await navigator.confirm({
            title: t('block.title', {name}),
            message: t('block.message'),
            confirmLabel: t('block.confirm'),
            destructive: true,
        });
        if (isConfirmed && (await addBlock({blockedUserId}))) {
            navigator.showSnackbar({message: t('block.done', {name})});
        }
    }

    async function unblockUser({id: blockedUserId, displayName: name}: UserSummary): Promise<void> {
        if (await removeBlock({blockedUserId})) {
            navigator.showSnackbar({message: t('unblock.done', {name})});
        }
    }

    return {blockUser, unblockUser, isUnblocking};
}
