import {useEffect, useState} from 'react';

import {selectGroups, selectRootName} from '../store/selectors';
import {useAppSelector} from './useAppSelector';
import {useNavigator} from './useNavigator';

/** Shows the confirmation of an opened invite link. The first screens of the `join` and `main` roots call it. */
export function usePendingInvite(): void {
    const navigator = useNavigator();
    const inviteToken = useAppSelector(state => state.settings.pendingInviteToken);
    const [rootName] = useState(useAppSelector(selectRootName));
    // Until the groups have loaded, a member is under the `join` root too.
    const isRootSettled = useAppSelector(state => selectGroups(state) !== null && selectRootName(state) === rootName);

    useEffect(() => {
        if (inviteToken && isRootSettled) {
            const openScreen = rootName === 'main' ? navigator.showModal : navigator.push;
            openScreen('InviteConfirmation');
        }
    }, [inviteToken, isRootSettled, navigator, rootName]);
}
