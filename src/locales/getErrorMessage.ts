import {getErrorCode} from '../entities/RequestError';
import {i18n} from '.';

/** The user's text for a failed request, or a general one for any other error. */
export function getErrorMessage(error: unknown): string {
    return i18n.t(`errors:${getErrorCode(error)}`);
}
