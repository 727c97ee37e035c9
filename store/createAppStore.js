import {configureStore} from '@reduxjs/toolkit';
import {FLUSH, PERSIST, REHYDRATE, persistReducer, persistStore} from 'redux-persist';
import {rootReducer} from '../reducers';
import {DEFAULT_SETTINGS} from '../reducers/settings_reducer';
import {selectStorageIsReady, writeFailed, writeSucceeded} from '../reducers/storage_reducer';
import {FALLBACK_SETTINGS, FORMAT_VERSION, fromRows, toRows} from './format';

const KEY = 'app';
const SLOW_READ_MS = 5000;
const UNREADABLE = {status: 'unreadable'};

// Settings that changed while the stored ones were out of reach win over them.
const mergeStoredData = ({bookmarks = [], settings = FALLBACK_SETTINGS}, before, state) => {
    const untouched = before._persist.rehydrated ? FALLBACK_SETTINGS : DEFAULT_SETTINGS;
    const changed = Object.entries(state.settings).filter(
        ([name, value]) => value !== untouched[name]
    );
    return {...state, bookmarks, settings: {...settings, ...Object.fromEntries(changed)}};
};

/** The store, with its bookmarks and settings kept in `database`, an AsyncStorage. */
export const createAppStore = database => {
    // Stays false until the stored data is in the store, so defaults never replace it.
    let mayWrite = false;
    let unsavedRows = null;
    let writes = Promise.resolve();

    const read = async () => {
        try {
            return await fromRows(await database.getMany(await database.getAllKeys()));
        } catch {
            return UNREADABLE;
        }
    };

    const acceptLateRead = payload => {
        if (!mayWrite) {
            store.dispatch({type: REHYDRATE, key: KEY, payload});
        }
    };

    // The app opens without a slow read, and takes its answer whenever it comes.
    const readAtLaunch = () =>
        new Promise(resolve => {
            const reading = read();
            const timer = setTimeout(() => {
                resolve(UNREADABLE);
                reading.then(acceptLateRead);
            }, SLOW_READ_MS);
            reading.then(resolve).then(() => clearTimeout(timer));
        });

    const writeUnsavedRows = async () => {
        const rows = unsavedRows;
        if (!rows) {
            return;
        }
        try {
            await database.setMany(rows);
            unsavedRows = unsavedRows === rows ? null : unsavedRows;
            store.dispatch(writeSucceeded());
        } catch {
            store.dispatch(writeFailed());
        }
    };

    // One write at a time: Android runs them on a thread pool, where an older one could land last.
    const write = () => (writes = writes.then(writeUnsavedRows));

    const setItem = async (_key, slices) => {
        if (mayWrite) {
            unsavedRows = toRows(slices);
            await write();
        }
    };

    const store = configureStore({
        reducer: persistReducer(
            {
                key: KEY,
                version: FORMAT_VERSION,
                whitelist: ['bookmarks', 'settings'],
                storage: {setItem},
                serialize: false,
                getStoredState: readAtLaunch,
                timeout: 0,
                stateReconciler: mergeStoredData
            },
            rootReducer
        ),
        middleware: defaults => defaults({serializableCheck: {ignoredActions: [FLUSH, PERSIST]}})
    });
    const persistor = persistStore(store);

    // redux-persist writes from a timer, and timers stop when the app leaves the screen.
    let seen = store.getState();
    store.subscribe(() => {
        const state = store.getState();
        const changed = state.bookmarks !== seen.bookmarks || state.settings !== seen.settings;
        seen = state;
        mayWrite = selectStorageIsReady(state);
        if (changed) {
            persistor.flush();
        }
    });

    const retryStorage = () => (mayWrite ? write() : read().then(acceptLateRead));

    return {store, persistor, retryStorage};
};
