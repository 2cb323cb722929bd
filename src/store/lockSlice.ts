import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/**
 * `covered`: hidden while the app is inactive, and shown again without a prompt.
 * `locked`: the biometric prompt opens as soon as the app is active. `failed`: it opens again only on request.
 */
export type LockStatus = 'unlocked' | 'covered' | 'locked' | 'prompting' | 'failed';

export interface LockState {
    status: LockStatus;
}

const initialState: LockState = {status: 'locked'};

export const lockSlice = createSlice({
    name: 'lock',
    initialState,
    reducers: {
        setLockStatus(state, {payload}: PayloadAction<LockStatus>) {
            state.status = payload;
        },
    },
});

export const {setLockStatus} = lockSlice.actions;
