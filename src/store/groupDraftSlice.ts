import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {GroupDraft} from '../entities/groupDraft';

const initialState: GroupDraft = {};

/** Group Settings and its picker sheets are separate React roots, so they share their draft through the store. */
export const groupDraftSlice = createSlice({
    name: 'groupDraft',
    initialState,
    reducers: {
        updateGroupDraft: (draft, {payload}: PayloadAction<GroupDraft>) => ({...draft, ...payload}),
        clearGroupDraft: () => initialState,
    },
});

export const {updateGroupDraft, clearGroupDraft} = groupDraftSlice.actions;
