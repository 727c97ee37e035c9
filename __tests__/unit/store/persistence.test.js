import {bookmarkDeleted, bookmarkSaved} from '../../../reducers/bookmarks_reducer';
import {messageShown} from '../../../reducers/message_reducer';
import {settingsChanged} from '../../../reducers/settings_reducer';
import {createAppStore} from '../../../store/createAppStore';
import version1 from '../../fixtures/storedData.v1.json';

const point = {latitude: 1.5, longitude: -2.5};
const saveInSlot2 = () => bookmarkSaved({slot: 2, label: 'Depot', point});
const labels = store => store.getState().bookmarks.map(({label}) => label);

// Timers are frozen throughout, as they are when the app is off screen. Only promises move.
beforeEach(() => jest.useFakeTimers({doNotFake: ['setImmediate']}));
afterEach(() => jest.useRealTimers());
const settle = () => new Promise(setImmediate);

const createDatabase = (initialRows = version1) => {
    const rows = {...initialRows};
    return {
        rows,
        getAllKeys: jest.fn(async () => Object.keys(rows)),
        getMany: jest.fn(async () => ({...rows})),
        setMany: jest.fn(async written => Object.assign(rows, written))
    };
};

const launch = async database => {
    const app = createAppStore(database);
    await settle();
    return app;
};

/** Holds back the next call of a database method until the returned function is called. */
const holdNextCall = method => {
    const original = method.getMockImplementation();
    let release;
    const released = new Promise(resolve => (release = resolve));
    method.mockImplementationOnce(argument => released.then(() => original(argument)));
    return () => {
        release();
        return settle();
    };
};

const runTimers = async ms => {
    jest.advanceTimersByTime(ms);
    await settle();
};

test('a change survives a kill that comes before any timer runs', async () => {
    const database = createDatabase();
    const {store} = await launch(database);
    store.dispatch(saveInSlot2());
    store.dispatch(bookmarkDeleted(5));
    store.dispatch(settingsChanged({speedUnit: 'kmh'}));
    await settle();

    const relaunched = await launch(createDatabase(database.rows));
    expect(labels(relaunched.store)).toEqual(['Office test', 'Depot', '東京駅 🚄']);
    expect(relaunched.store.getState().settings.speedUnit).toBe('kmh');
});

test('actions that change no bookmark or setting write nothing', async () => {
    const database = createDatabase();
    const {store} = await launch(database);
    database.setMany.mockClear();
    store.dispatch(messageShown('Hello'));
    store.dispatch(settingsChanged({speedUnit: 'mph'}));
    await runTimers(60000);
    expect(database.setMany).not.toHaveBeenCalled();
});

test('a slow read opens the app, overwrites nothing, and is taken when it comes', async () => {
    const database = createDatabase();
    const finishRead = holdNextCall(database.getMany);
    const {store, persistor} = await launch(database);
    expect(persistor.getState().bootstrapped).toBe(false);

    await runTimers(5000);
    expect(persistor.getState().bootstrapped).toBe(true);
    expect(store.getState().storage.status).toBe('unreadable');
    store.dispatch(settingsChanged({lastTarget: point}));
    await runTimers(60000);
    expect(database.setMany).not.toHaveBeenCalled();

    await finishRead();
    expect(store.getState().storage.status).toBe('ready');
    expect(database.rows).toEqual({...version1, 'setting.lastTarget': JSON.stringify(point)});
});

test('a failed read overwrites nothing, and Retry brings the data back', async () => {
    const rows = {...version1, 'setting.usePhoneGeocoder': 'true'};
    const database = createDatabase(rows);
    database.getAllKeys.mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());
    const {store, retryStorage} = await launch(database);
    store.dispatch(settingsChanged({updateIntervalMs: 500}));
    await retryStorage();
    await runTimers(60000);
    expect(store.getState().storage).toMatchObject({status: 'unreadable', failedReads: 2});
    expect(store.getState().settings.usePhoneGeocoder).toBe(false);
    expect(database.setMany).not.toHaveBeenCalled();

    await retryStorage();
    await settle();
    expect(labels(store)).toHaveLength(3);
    expect(database.rows).toEqual({...rows, 'setting.updateIntervalMs': '500'});
});

test('a slow read that answers after a successful Retry undoes nothing', async () => {
    const database = createDatabase();
    const finishFirstRead = holdNextCall(database.getMany.mockImplementation(async () => version1));
    const {store, retryStorage} = await launch(database);
    await runTimers(5000);
    await retryStorage();
    store.dispatch(saveInSlot2());
    await finishFirstRead();
    expect(labels(store)).toContain('Depot');
});

test('data of a newer format version is left as it is', async () => {
    const database = createDatabase({...version1, version: '2'});
    const {store, retryStorage} = await launch(database);
    store.dispatch(settingsChanged({onboardingDone: true}));
    await retryStorage();
    await runTimers(60000);
    expect(store.getState().storage.status).toBe('newer');
    expect(database.setMany).not.toHaveBeenCalled();
});

test('a damaged entry is reported at one launch only', async () => {
    const database = createDatabase({...version1, 'bookmark.2': '{'});
    const lostAtLaunch = async () => (await launch(database)).store.getState().storage.lostEntries;
    expect(await lostAtLaunch()).toEqual(['bookmark.2']);
    expect(await lostAtLaunch()).toEqual([]);
    expect(database.rows).toEqual(version1);
});

test('a failed write is reported and keeps the change for Retry', async () => {
    const database = createDatabase();
    const {store, retryStorage} = await launch(database);
    database.setMany.mockRejectedValueOnce(new Error('disk full'));
    store.dispatch(saveInSlot2());
    await settle();
    expect(store.getState().storage.failedWrites).toBe(1);
    expect(database.rows['bookmark.2']).toBe('null');

    await retryStorage();
    expect(store.getState().storage.failedWrites).toBe(0);
    expect(database.rows['bookmark.2']).toContain('Depot');
});

test('changes made during a slow write follow it as one write', async () => {
    const database = createDatabase();
    const {store} = await launch(database);
    const finishWrite = holdNextCall(database.setMany.mockClear());
    for (let lastBearingDeg = 1; lastBearingDeg <= 20; lastBearingDeg++) {
        store.dispatch(settingsChanged({lastBearingDeg}));
        await settle();
    }
    await finishWrite();
    expect(database.setMany).toHaveBeenCalledTimes(2);
    expect(database.rows['setting.lastBearingDeg']).toBe('20');
});
