import {combineReducers} from '@reduxjs/toolkit';
import bookmarks from './bookmarks_reducer';
import message from './message_reducer';
import settings from './settings_reducer';
import storage from './storage_reducer';

export const rootReducer = combineReducers({
    bookmarks,
    message,
    settings,
    storage
});
