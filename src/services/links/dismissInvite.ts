import {selectUser} from '../../store/selectors';
import {setPendingInvite} from '../../store/settingsSlice';
import type {AppThunk} from '../../store/types';

/** Forgets `inviteToken` once its confirmation has closed. If the session ended, it is kept for the next sign-in. */
export function dismissInvite(inviteToken: string): AppThunk {
    return (dispatch, getState) => {
        if (selectUser(getState()) && getState().settings.pendingInviteToken === inviteToken) {
            dispatch(setPendingInvite(null));
        }
    };
}
