import type {RequestSignInCodeApiArg} from '../../definitions/api';
import {getDeviceLocale} from '../../services/session/language';

/** For an address that has passed the sign-in form, which requires the age confirmation. */
export function buildCodeRequest(email: string): RequestSignInCodeApiArg {
    return {signInCodeRequest: {email, ageConfirmed: true, locale: getDeviceLocale()}};
}
