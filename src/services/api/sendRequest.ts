import {type BaseQueryApi, type FetchArgs, fetchBaseQuery, type FetchBaseQueryError} from '@reduxjs/toolkit/query';

import {isRequestError, type RequestError} from '../../entities/RequestError';
import {setClockOffset, setOnline} from '../../store/actions';
import type {StoreDependencies} from '../../store/types';

const REQUEST_TIMEOUT_MS = 15_000;

export type RequestResult = {data: unknown; error?: undefined} | {data?: undefined; error: RequestError};

/** Sends one request, and records what it shows about the connection and the server's clock. */
export async function sendRequest(
    request: FetchArgs,
    accessToken: string | null,
    queryApi: BaseQueryApi,
): Promise<RequestResult> {
    const {adapters} = queryApi.extra as StoreDependencies;
    const fetchQuery = fetchBaseQuery({
        baseUrl: adapters.configuration.apiUrl,
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: isApiSuccess,
    });
    const headers = accessToken ? {Authorization: `Bearer ${accessToken}`} : {};
    const {data, error, meta} = await fetchQuery({...request, headers}, queryApi, {});

    // A request that the app aborted says nothing about the connection.
    if (!queryApi.signal.aborted) {
        queryApi.dispatch(setOnline(meta?.response !== undefined));
    }
    const serverDate = meta?.response?.headers.get('Date');
    // A response with an ETag can come from the HTTP cache, with the date on which it was stored.
    if (serverDate && !meta?.response?.headers.has('ETag')) {
        queryApi.dispatch(setClockOffset(Date.parse(serverDate) - Date.now()));
    }
    return error ? {error: convertError(error)} : {data};
}

/** A proxy without a matching route can answer 200 with an empty body. The API uses 204 for that. */
function isApiSuccess(response: Response, body: unknown): boolean {
    return response.ok && (body !== null || response.status === 204);
}

function convertError(error: FetchBaseQueryError): RequestError {
    if (typeof error.status === 'number') {
        return {code: isRequestError(error.data) ? error.data.code : 'internal_error', status: error.status};
    }
    if (error.status === 'PARSING_ERROR') {
        return {code: 'internal_error', status: error.originalStatus};
    }
    return {code: 'network_error', status: null};
}
