import type {AppThunk} from '../../store/types';

/** A failure is ignored: the feed is displayed instead, and the next return to the foreground tries again. */
export function registerDevice(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {adapters}) => {
        const token = await adapters.pushTokenSource.getToken();
        if (token) {
            await Promise.allSettled([adapters.getPushGateway(dispatch).register(token)]);
        }
    };
}

/** A failure is ignored: when the session ends, the device itself stops accepting push messages. */
export function unregisterDevice(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {adapters}) => {
        await Promise.allSettled([adapters.getPushGateway(dispatch).unregister()]);
    };
}
