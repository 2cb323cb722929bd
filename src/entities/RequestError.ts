import type {ErrorCode} from '../definitions/api';

export type RequestErrorCode = ErrorCode | 'network_error';

/** How every failed API request is reported. */
export interface RequestError {
    code: RequestErrorCode;
    /** The HTTP status, or null if no response arrived. */
    status: number | null;
}

export function isRequestError(error: unknown): error is RequestError {
    return typeof error === 'object' && error !== null && 'code' in error && 'status' in error;
}

export function getErrorCode(error: unknown): RequestErrorCode {
    return isRequestError(error) ? error.code : 'internal_error';
}

/** True if the server refused the request itself, so that sending it again cannot succeed. */
export function isRejection({code, status}: RequestError): boolean {
    const isClientError = status !== null && status >= 400 && status < 500;
    // `internal_error` with a 4xx status is a response of a proxy or captive portal, not of the API.
    return isClientError && ![401, 408, 429].includes(status) && code !== 'internal_error';
}
