import {createSlice} from '@reduxjs/toolkit';

const connectivitySlice = createSlice({
    name: 'connectivity',
    initialState: {online: true},
    reducers: {
        connectivityChanged(state, {payload: online}) {
            state.online = online;
        }
    }
});

export const {connectivityChanged} = connectivitySlice.actions;

export default connectivitySlice.reducer;
