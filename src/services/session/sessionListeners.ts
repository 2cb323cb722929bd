import {endSession, setAccessToken} from '../../store/actions';
import {hasChanged} from '../../store/hasChanged';
import {selectIsRehydrated} from '../../store/selectors';
import type {StartListening} from '../../store/types';
import {api} from '../api/api';
import {enterForeground} from '../deviceEvents';
import {restoreSession} from './session';

export function addSessionListeners(startListening: StartListening): void {
    startListening({
        predicate: hasChanged(selectIsRehydrated),
        effect: (_action, {dispatch}) => dispatch(restoreSession()),
    });
    // Another browser tab may have signed out. Without an access token, the next request checks the cookie.
    startListening({
        actionCreator: enterForeground,
        effect(_action, {dispatch, extra}) {
            if (extra.adapters.configuration.refreshTokenTransport === 'cookie') {
                dispatch(setAccessToken(null));
            }
        },
    });

    startListening({
        actionCreator: endSession,
        async effect(_action, {dispatch, extra}) {
            dispatch(api.util.resetApiState());
            await extra.adapters.secureStorage.removeRefreshToken();
        },
    });
}
