import {createSlice} from '@reduxjs/toolkit';
import {REHYDRATE} from 'redux-persist';

const storageSlice = createSlice({
    name: 'storage',
    initialState: {
        // 'reading', 'ready', 'unreadable', or 'newer' when a later release wrote the data.
        status: 'reading',
        failedReads: 0,
        failedWrites: 0,
        lostEntries: []
    },
    reducers: {
        writeFailed(state) {
            state.failedWrites += 1;
        },
        writeSucceeded(state) {
            state.failedWrites = 0;
        },
        lostEntriesDismissed(state) {
            state.lostEntries = [];
        }
    },
    extraReducers: builder =>
        builder.addCase(REHYDRATE, (state, {payload: {status, lostEntries = []}}) => {
            state.status = status;
            state.failedReads = status === 'unreadable' ? state.failedReads + 1 : 0;
            state.lostEntries = lostEntries;
        })
});

export const {writeFailed, writeSucceeded, lostEntriesDismissed} = storageSlice.actions;

export const selectStorageIsReady = state => state.storage.status === 'ready';

export default storageSlice.reducer;
