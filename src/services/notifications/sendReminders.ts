import {Semaphore} from 'async-mutex';

import {getErrorCode, isRejection, isRequestError} from '../../entities/RequestError';
import type {PushKind, PushPayload} from '../../platform/PushGateway';
import type {AppThunk} from '../../store/types';

const RETRY_DELAYS_MS = [250, 500, 1000];
const MAX_CONCURRENT_SENDS = 6;

function isRefusal(error: unknown): boolean {
    return getErrorCode(error) === 'rate_limited' || (isRequestError(error) && isRejection(error));
}

async function sendWithRetries(send: () => Promise<void>): Promise<void> {
    for (const delayMs of RETRY_DELAYS_MS) {
        try {
            return await send();
        } catch (error) {
            if (isRefusal(error)) {
                throw error;
            }
        }
        await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
    return send();
}

/** Resolves to the number of members who were reminded. Rejects with the first error if that number is 0. */
export function sendReminders(userIds: string[], kind: PushKind, payload: PushPayload): AppThunk<Promise<number>> {
    return async (dispatch, _getState, {adapters}) => {
        const gateway = adapters.getPushGateway(dispatch);
        const semaphore = new Semaphore(MAX_CONCURRENT_SENDS);
        const results = await Promise.allSettled(
            userIds.map(userId =>
                sendWithRetries(() => semaphore.runExclusive(() => gateway.send(userId, kind, payload))),
            ),
        );
        const errors: unknown[] = results.flatMap(result => (result.status === 'rejected' ? [result.reason] : []));
        if (errors.length === userIds.length) {
            throw errors[0];
        }
        return userIds.length - errors.length;
    };
}
