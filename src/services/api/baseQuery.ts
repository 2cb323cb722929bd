import type {BaseQueryApi, FetchArgs} from '@reduxjs/toolkit/query';

import type {AuthResult, RefreshTokenInput} from '../../definitions/api';
import type {RequestError} from '../../entities/RequestError';
import {endSession, setAccessToken, setUser} from '../../store/actions';
import type {RootState, StoreDependencies} from '../../store/types';
import {type RequestResult, sendRequest} from './sendRequest';

const SESSION_ENDED_ERROR: RequestError = {code: 'unauthorized', status: 401};

function getCredentials(queryApi: BaseQueryApi): {userId?: string; accessToken: string | null} {
    const {session, connection} = queryApi.getState() as RootState;
    return {userId: session.user?.id, accessToken: connection.accessToken};
}

/** Sends a request with the access token, which it renews if it is missing or has expired. */
export async function baseQuery(request: FetchArgs, queryApi: BaseQueryApi): Promise<RequestResult> {
    if (request.url.startsWith('/auth/')) {
        return sendRequest(request, null, queryApi);
    }
    const {userId, accessToken} = getCredentials(queryApi);
    if (accessToken) {
        const result = await sendRequest(request, accessToken, queryApi);
        if (result.error?.code !== 'unauthorized') {
            return result;
        }
    }
    const {tokenMutex} = queryApi.extra as StoreDependencies;
    const error = await tokenMutex.runExclusive(() => {
        const current = getCredentials(queryApi);
        if (!userId || current.userId !== userId) {
            return SESSION_ENDED_ERROR;
        }
        // Another request may have renewed the token while this one waited.
        const isRenewed = current.accessToken !== null && current.accessToken !== accessToken;
        return isRenewed ? undefined : renewTokens(userId, queryApi);
    });
    return error ? {error} : sendRequest(request, getCredentials(queryApi).accessToken, queryApi);
}

/** Ends the session only if the server rejects the refresh token; a network error never does. */
async function renewTokens(userId: string, queryApi: BaseQueryApi): Promise<RequestError | undefined> {
    const {secureStorage} = (queryApi.extra as StoreDependencies).adapters;
    const body: RefreshTokenInput = {refreshToken: await secureStorage.getRefreshToken()};
    const {data, error} = await sendRequest({url: '/auth/refresh', method: 'POST', body}, null, queryApi);
    if (error && error.code !== 'unauthorized') {
        return error;
    }
    const result = data as AuthResult | undefined;
    // The cookie belongs to another account if someone signed in to it in another browser tab.
    if (result?.user.id !== userId) {
        queryApi.dispatch(endSession());
        return SESSION_ENDED_ERROR;
    }
    if (result.refreshToken) {
        await secureStorage.setRefreshToken(result.refreshToken);
    }
    queryApi.dispatch(setAccessToken(result.accessToken));
    queryApi.dispatch(setUser(result.user));
    return undefined;
}
