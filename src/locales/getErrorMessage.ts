import {getErrorCode} from '../entities/RequestError';
import {i18n} from '.';

/** The user's text for a failed request, or a general one for any other error and for a newer server's codes. */
export function getErrorMessage(error: unknown): string {
    return i18n.t([`errors:${getErrorCode(error)}`, 'errors:internal_error']);
}
