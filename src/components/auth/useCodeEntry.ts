import {useState} from 'react';

import {getErrorCode} from '../../entities/RequestError';
import {getErrorMessage} from '../../locales/getErrorMessage';
import {useCooldown} from './useCooldown';

export const CODE_LENGTH = 6;
const RESEND_COOLDOWN_MS = 30_000;

/** Both functions reject with a RequestError. */
export interface CodeRequests {
    verifyCode: (code: string) => Promise<unknown>;
    requestCode: () => Promise<unknown>;
}

type Status = 'idle' | 'verifying' | 'resending' | 'resent';

interface CodeEntry {
    code: string;
    status: Status;
    errorMessage?: string;
    resendDelaySeconds: number;
    /** Submits `code` once it is complete. */
    changeCode: (code: string) => void;
    submitCode: () => void;
    resendCode: () => Promise<void>;
}

export function useCodeEntry({verifyCode, requestCode}: CodeRequests): CodeEntry {
    const [code, setCode] = useState('');
    const [{status, error}, setRequestState] = useState<{status: Status; error?: unknown}>({status: 'idle'});
    const {secondsLeft, restartCooldown} = useCooldown(RESEND_COOLDOWN_MS);

    async function submitCode(submittedCode: string): Promise<void> {
        if (submittedCode.length < CODE_LENGTH || status === 'verifying') {
            return;
        }
        // The status stays after success, because the screen is closing and the code is used up.
        setRequestState({status: 'verifying'});
        await verifyCode(submittedCode).catch(requestError => setRequestState({status: 'idle', error: requestError}));
    }

    function changeCode(nextCode: string): void {
        if (nextCode !== code && status !== 'verifying') {
            setCode(nextCode);
            setRequestState({status});
            submitCode(nextCode);
        }
    }

    async function resendCode(): Promise<void> {
        setRequestState({status: 'resending'});
        try {
            await requestCode();
            setCode('');
            restartCooldown();
            setRequestState({status: 'resent'});
        } catch (requestError) {
            setRequestState({status: 'idle', error: requestError});
        }
    }

    return {
        code,
        status,
        errorMessage: error ? getErrorMessage(error) : undefined,
        resendDelaySeconds: getErrorCode(error) === 'code_attempts_exceeded' ? 0 : secondsLeft,
        changeCode,
        submitCode: () => submitCode(code),
        resendCode,
    };
}
