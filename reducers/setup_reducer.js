import {createSlice} from '@reduxjs/toolkit';
import {SETUP_MESSAGES} from '../utils/sessionMessages';

const setupSlice = createSlice({
    name: 'setup',
    initialState: {
        locationPermission: false,
        notificationPermission: false,
        mockAppSelected: false,
        locationOn: false,
        leftoverProviders: false,
        checkedAt: null
    },
    reducers: {
        setupChecked(state, {payload}) {
            Object.assign(state, payload);
        }
    }
});

export const {setupChecked} = setupSlice.actions;

/** The first failing check in the user's words; null when all pass, and before the first check. */
export const selectSetupProblem = ({setup}) => {
    const failing = setup.checkedAt && Object.keys(SETUP_MESSAGES).find(check => !setup[check]);
    return failing ? SETUP_MESSAGES[failing] : null;
};

export const selectSetupPassed = state =>
    state.setup.checkedAt !== null && selectSetupProblem(state) === null;

export default setupSlice.reducer;
