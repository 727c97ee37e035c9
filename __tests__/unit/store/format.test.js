import {DEFAULT_SETTINGS} from '../../../reducers/settings_reducer';
import {FALLBACK_SETTINGS, fromRows, toRows} from '../../../store/format';
import version1 from '../../fixtures/storedData.v1.json';

const BOOKMARK = JSON.parse(version1['bookmark.3']);

test('opens the data of format version 1', async () => {
    const {status, bookmarks, settings, lostEntries} = await fromRows(version1);
    expect([status, lostEntries]).toEqual(['ready', []]);
    expect(bookmarks.map(({slot, label}) => [slot, label])).toEqual([
        [1, 'Office test'],
        [3, '東京駅 🚄'],
        [5, 'Ushuaia']
    ]);
    expect(bookmarks[0]).toMatchObject({
        latitude: 48.8584,
        longitude: 2.2945,
        createdAt: '2027-01-04T09:00:00.000Z',
        updatedAt: '2027-01-05T10:30:00.000Z'
    });
    expect(settings).toMatchObject({
        onboardingDone: true,
        useAcknowledged: true,
        updateIntervalMs: 2000,
        speedUnit: 'mph',
        lastMode: 'move',
        lastPreset: 'cycling',
        lastSpeedKmh: 18,
        lastBearingDeg: 270.5,
        lastTarget: {latitude: -33.8568, longitude: 151.2153},
        tileUrl: 'https://tiles.example/{z}/{x}/{y}.mvt',
        primaryGeocoderUrl: 'https://places.example/api?q={query}',
        secondaryGeocoderUrl: null,
        usePhoneGeocoder: false
    });
});

test('writes exactly the current format, with a row for every setting', async () => {
    expect(toRows(await fromRows(version1))).toEqual(version1);
    expect(Object.keys(version1).filter(key => key.startsWith('setting.'))).toEqual(
        Object.keys(DEFAULT_SETTINGS).map(name => `setting.${name}`)
    );
});

test('an empty database gives the defaults and no warning', async () => {
    expect(await fromRows({})).toEqual({
        status: 'ready',
        bookmarks: [],
        settings: DEFAULT_SETTINGS,
        lostEntries: []
    });
});

test.each([
    ['cut short', version1['bookmark.3'].slice(0, 30)],
    ['a number', '7'],
    ['out of range', JSON.stringify({...BOOKMARK, latitude: 95})],
    ['in the wrong slot', JSON.stringify({...BOOKMARK, slot: 1})],
    ['without a label', JSON.stringify({...BOOKMARK, label: ' '})],
    ['with a label that is no text', JSON.stringify({...BOOKMARK, label: {}})],
    ['without a time', JSON.stringify({...BOOKMARK, createdAt: 'soon'})]
])('a bookmark that is %s costs only that bookmark', async (_, row) => {
    const sound = await fromRows(version1);
    expect(await fromRows({...version1, 'bookmark.3': row})).toEqual({
        ...sound,
        bookmarks: sound.bookmarks.filter(({slot}) => slot !== 3),
        lostEntries: ['bookmark.3']
    });
});

test.each(Object.keys(DEFAULT_SETTINGS))('a damaged %s costs only that setting', async name => {
    const sound = await fromRows(version1);
    const replacement = {...FALLBACK_SETTINGS, lastPreset: 'custom', lastSpeedKmh: 18}[name];
    for (const row of ['{"cut', '"nonsense"', '-1', '[]']) {
        expect(await fromRows({...version1, [`setting.${name}`]: row})).toEqual({
            ...sound,
            settings: {...sound.settings, [name]: replacement},
            lostEntries: [`setting.${name}`]
        });
    }
});

test('a damaged version row costs nothing', async () => {
    expect(await fromRows({...version1, version: '?'})).toEqual(await fromRows(version1));
});
