import {i18n} from '../../locales';
import {getErrorMessage} from '../../locales/getErrorMessage';
import type {NotificationEvent} from '../../platform/Notifications';
import type {AppDispatch, AppThunk} from '../../store/types';
import {api} from '../api/api';
import {openLink} from '../links/openLink';
import {type ActionData, requireValue} from './ActionData';
import {WARNING_CHANNEL_ID} from './categories';
import {addPreviousItems, submitOptOut} from './outboxActions';
import {syncNotifications} from './syncNotifications';

const {acceptHandover, addVolunteer, claimOrder, confirmUncheckedItems, setPaymentRequestStatus, updateMember} =
    api.endpoints;

/** The actions that run without a screen. Each rejects with a RequestError. */
const actionHandlers = {
    optOut: (dispatch, data) => dispatch(submitOptOut(data)),
    addPreviousItems: (dispatch, data) => dispatch(addPreviousItems(data)),
    volunteer: (dispatch, data) =>
        data.optionId
            ? dispatch(addVolunteer.initiate({optionId: data.optionId})).unwrap()
            : dispatch(claimOrder.initiate({orderId: requireValue(data, 'orderId')})).unwrap(),
    acceptHandover: (dispatch, data) =>
        dispatch(acceptHandover.initiate({orderId: requireValue(data, 'orderId')})).unwrap(),
    confirmArrivals: (dispatch, data) =>
        dispatch(confirmUncheckedItems.initiate({orderId: requireValue(data, 'orderId')})).unwrap(),
    confirmPayment(dispatch, data) {
        const request = setPaymentRequestStatus.initiate({
            requestId: requireValue(data, 'paymentRequestId'),
            // The server refuses if the payment no longer has the amount that the notification named.
            paymentStatusInput: {status: 'confirmed', amountCents: Number(requireValue(data, 'amountCents'))},
        });
        return dispatch(request).unwrap();
    },
    approveMember(dispatch, data) {
        const request = updateMember.initiate({
            groupId: requireValue(data, 'groupId'),
            userId: requireValue(data, 'actorId'),
            memberUpdate: {status: 'active'},
        });
        return dispatch(request).unwrap();
    },
} satisfies Record<string, (dispatch: AppDispatch, data: ActionData) => Promise<unknown>>;

type BackgroundActionId = keyof typeof actionHandlers;

function isBackgroundAction(actionId: string | null): actionId is BackgroundActionId {
    return actionId !== null && actionId in actionHandlers;
}

function runAction(actionId: BackgroundActionId, {notificationId, data}: NotificationEvent): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {adapters}) => {
        try {
            await actionHandlers[actionId](dispatch, data);
            dispatch(api.util.invalidateTags(['today']));
        } catch (error) {
            await adapters.notifications.displayNotification({
                id: `failed/${notificationId}`,
                title: i18n.t('notifications:actionFailed', {action: i18n.t(`notifications:actions.${actionId}`)}),
                body: getErrorMessage(error),
                channelId: WARNING_CHANNEL_ID,
                data,
            });
        }
    };
}

/** Runs a pressed action button, or opens the notification's screen. */
export function handleNotificationEvent(event: NotificationEvent): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {adapters}) => {
        if (isBackgroundAction(event.actionId)) {
            await adapters.notifications.cancelNotification(event.notificationId);
            await dispatch(runAction(event.actionId, event));
            await dispatch(syncNotifications());
        } else {
            openLink(requireValue(event.data, 'link'));
        }
    };
}
