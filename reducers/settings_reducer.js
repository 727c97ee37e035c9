import {createSlice} from '@reduxjs/toolkit';
import {PRESET_SPEEDS_KMH} from '../utils/motion';

export const DEFAULT_SETTINGS = {
    onboardingDone: false,
    useAcknowledged: false,
    updateIntervalMs: 1000,
    speedUnit: 'kmh',
    lastMode: 'fixed',
    lastPreset: 'walking',
    lastSpeedKmh: PRESET_SPEEDS_KMH.walking,
    lastBearingDeg: 0,
    lastTarget: null,
    tileUrl: null,
    primaryGeocoderUrl: null,
    secondaryGeocoderUrl: null,
    usePhoneGeocoder: true
};

const setTarget = (state, {payload: {latitude, longitude}}) => {
    state.lastTarget = {latitude, longitude};
};

const settingsSlice = createSlice({
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: {
        settingsChanged(state, {payload}) {
            Object.assign(state, payload);
        },
        presetChosen(state, {payload: preset}) {
            state.lastPreset = preset;
            state.lastSpeedKmh = PRESET_SPEEDS_KMH[preset] ?? state.lastSpeedKmh;
        },
        // A tapped point is already in view; a chosen one also brings the map to it.
        targetTapped: setTarget,
        targetChosen: setTarget
    }
});

export const {settingsChanged, presetChosen, targetTapped, targetChosen} = settingsSlice.actions;

export default settingsSlice.reducer;
