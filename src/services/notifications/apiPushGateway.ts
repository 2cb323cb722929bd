import type {PushGateway} from '../../platform/PushGateway';
import {setDeviceToken} from '../../store/notificationsSlice';
import type {AppDispatch, AppThunk} from '../../store/types';
import {api} from '../api/api';
import {UNTRACKED} from '../api/requestOptions';

const {registerDeviceToken, sendReminder, unregisterDeviceToken} = api.endpoints;

function unregisterStoredToken(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const token = getState().notifications.deviceToken;
        if (token) {
            await dispatch(unregisterDeviceToken.initiate({token}, UNTRACKED)).unwrap();
            dispatch(setDeviceToken(null));
        }
    };
}

/** The production gateway, which calls the Noonish server. Its methods reject with a RequestError. */
export function createApiPushGateway(dispatch: AppDispatch): PushGateway {
    return {
        async register(token) {
            await dispatch(registerDeviceToken.initiate({token}, UNTRACKED)).unwrap();
            dispatch(setDeviceToken(token));
        },
        unregister: () => dispatch(unregisterStoredToken()),
        async send(userId, kind, {groupId, orderId}) {
            await dispatch(
                sendReminder.initiate({groupId, reminderInput: {userId, kind, orderId}}, UNTRACKED),
            ).unwrap();
        },
    };
}
