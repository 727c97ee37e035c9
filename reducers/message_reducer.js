import {createSlice} from '@reduxjs/toolkit';

// The one passing message at the foot of the screen. The count lets the same text show again.
const messageSlice = createSlice({
    name: 'message',
    initialState: {text: null, count: 0},
    reducers: {
        messageShown(state, {payload: text}) {
            state.text = text;
            state.count += 1;
        },
        messageDismissed(state) {
            state.text = null;
        }
    }
});

export const {messageShown, messageDismissed} = messageSlice.actions;

export default messageSlice.reducer;
