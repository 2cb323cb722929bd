import NetInfo from '@react-native-community/netinfo';
import {createAction, type Dispatch, type UnknownAction} from '@reduxjs/toolkit';
import {AppState} from 'react-native';

import {setOnline} from '../store/actions';
import type {RootState} from '../store/types';

export const enterForeground = createAction('device/enterForeground');

export function subscribeToDeviceEvents(dispatch: Dispatch): void {
    // netinfo's reachability test contacts a third party. The app's own requests show whether the server is reachable.
    NetInfo.configure({reachabilityShouldRun: () => false});
    NetInfo.addEventListener(({isConnected}) => dispatch(setOnline(isConnected !== false)));
    AppState.addEventListener('change', status => status === 'active' && dispatch(enterForeground()));
}

/** A listener predicate that holds when the app returns to the foreground or the connection comes back. */
export function isResumed(action: UnknownAction, state: RootState, previousState: RootState): boolean {
    return enterForeground.match(action) || (state.connection.isOnline && !previousState.connection.isOnline);
}
