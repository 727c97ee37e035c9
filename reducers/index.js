import {combineReducers} from '@reduxjs/toolkit';
import message from './message_reducer';
import settings from './settings_reducer';

export const rootReducer = combineReducers({
    message,
    settings
});
