import type {AuthResult} from '../../definitions/api';
import {getErrorCode} from '../../entities/RequestError';
import {endSession, setAccessToken, setUser} from '../../store/actions';
import {finishSessionRestore} from '../../store/connectionSlice';
import {selectUser} from '../../store/selectors';
import type {AppThunk} from '../../store/types';
import {api} from '../api/api';
import {FETCH_ONCE, UNTRACKED} from '../api/requestOptions';
import {unregisterDevice} from '../notifications/deviceRegistration';
import {getDeviceLocale} from './language';

const {listGroups, refreshTokens, revokeSession, verifySignInCode} = api.endpoints;

function startSession({accessToken, refreshToken, user}: AuthResult): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {adapters}) => {
        if (refreshToken) {
            await adapters.secureStorage.setRefreshToken(refreshToken);
        }
        dispatch(setAccessToken(accessToken));
        // The groups decide the first screen, so they are loaded before the root changes.
        await dispatch(listGroups.initiate(undefined, FETCH_ONCE));
        dispatch(setUser(user));
    };
}

/** Rejects with a RequestError. */
export function signIn(email: string, code: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {adapters}) => {
        const useCookie = adapters.configuration.refreshTokenTransport === 'cookie';
        const signInVerification = {email, code, locale: getDeviceLocale(), useCookie};
        await dispatch(
            startSession(await dispatch(verifySignInCode.initiate({signInVerification}, UNTRACKED)).unwrap()),
        );
    };
}

/** A browser can evict its storage and keep the cookie, which is then enough to continue the session. */
export function restoreSession(): AppThunk<Promise<void>> {
    return async (dispatch, getState, {adapters}) => {
        if (adapters.configuration.refreshTokenTransport === 'cookie' && !selectUser(getState())) {
            const {data} = await dispatch(refreshTokens.initiate({refreshTokenInput: {}}, UNTRACKED));
            if (data) {
                await dispatch(startSession(data));
            }
        }
        dispatch(finishSessionRestore());
    };
}

/** In a browser this rejects with a RequestError while offline, because only the server can remove the cookie. */
export function signOut(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {adapters, tokenMutex}) => {
        await dispatch(unregisterDevice());
        await tokenMutex.runExclusive(async () => {
            // A token that the keychain cannot decrypt is replaced only by signing out and in again.
            const refreshTokenInput = {refreshToken: await adapters.secureStorage.getRefreshToken().catch(() => null)};
            const {error} = await dispatch(revokeSession.initiate({refreshTokenInput}, UNTRACKED));
            const isRevoked = !error || getErrorCode(error) === 'unauthorized';
            if (!isRevoked && adapters.configuration.refreshTokenTransport === 'cookie') {
                throw error;
            }
            dispatch(endSession());
        });
    };
}
