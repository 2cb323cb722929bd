import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../entities/RequestError';
import {getErrorMessage} from '../locales/getErrorMessage';
import type {PushKind} from '../platform/PushGateway';
import {sendReminders} from '../services/notifications/sendReminders';
import {useAppDispatch} from './useAppDispatch';
import {useCurrentGroup} from './useCurrentGroup';
import {useNavigator} from './useNavigator';

/** Reminds members of the current group, and shows the result in a snackbar. */
export function useSendReminders(
    kind: PushKind,
    orderId?: string,
): [remindMembers: (userIds: string[]) => Promise<void>, isPending: boolean] {
    const {t} = useTranslation('notifications');
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    const {id: groupId} = useCurrentGroup();
    const [isPending, setIsPending] = useState(false);

    async function remindMembers(userIds: string[]): Promise<void> {
        setIsPending(true);
        try {
            const count = await dispatch(sendReminders(userIds, kind, {groupId, orderId}));
            navigator.showSnackbar({message: t('remind.sent', {count})});
        } catch (error) {
            const isRepeated = getErrorCode(error) === 'rate_limited';
            navigator.showSnackbar({message: isRepeated ? t('remind.alreadySent') : getErrorMessage(error)});
        } finally {
            setIsPending(false);
        }
    }

    return [remindMembers, isPending];
}
