import {configureStore} from '@reduxjs/toolkit';
import {rootReducer} from '../reducers';

// Lives at module level so that it outlasts the Activity, as a session does.
export const store = configureStore({reducer: rootReducer});
