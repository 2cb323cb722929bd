/** Actions that the base query dispatches. They are defined apart from the slices, which import the API. */
import {createAction} from '@reduxjs/toolkit';

import type {User} from '../definitions/api';

export const setAccessToken = createAction<string | null>('session/setAccessToken');
export const setUser = createAction<User>('session/setUser');
/** Removes everything of the account from the device, except its outbox. */
export const endSession = createAction('session/endSession');
export const setOnline = createAction<boolean>('connection/setOnline');
export const setClockOffset = createAction<number>('settings/setClockOffset');
