import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useNavigator} from '../../hooks/useNavigator';
import {replayOutbox} from '../../services/outbox/replayOutbox';

/** `sendEntries` sends the queued outbox entries now. If some remain, it shows a snackbar and resolves to false. */
export function useReplayOutbox(): [sendEntries: () => Promise<boolean>, isPending: boolean] {
    const {t} = useTranslation('order');
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    const [isPending, setIsPending] = useState(false);

    async function sendEntries(): Promise<boolean> {
        setIsPending(true);
        const isSent = await dispatch(replayOutbox());
        setIsPending(false);
        if (!isSent) {
            navigator.showSnackbar({message: t('footer.sendFailed')});
        }
        return isSent;
    }
    return [sendEntries, isPending];
}
