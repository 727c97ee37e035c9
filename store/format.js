import {createMigrate} from 'redux-persist';
import {DEFAULT_SETTINGS} from '../reducers/settings_reducer';
import {SLOTS, bookmarkIn, readLabel} from '../utils/bookmarks';
import {INTERVAL_RANGE_MS, PRESET_SPEEDS_KMH, SPEED_RANGE_KMH, isWithin} from '../utils/motion';
import {isPoint} from '../utils/point';

export const FORMAT_VERSION = 1;

// Under each version from 2 on, the function that upgrades the entries of the version before it.
const MIGRATIONS = {};

// Stands in for settings that could not be read. The user may have turned the phone's geocoder
// off, and a fault must not turn it back on.
export const FALLBACK_SETTINGS = {...DEFAULT_SETTINGS, usePhoneGeocoder: false};

const oneOf = values => value => values.includes(value);
const isBoolean = oneOf([true, false]);
const isText = value => typeof value === 'string';
const isAddress = value => value === null || (isText(value) && /^https?:\/\//i.test(value));
const isTime = value => isText(value) && !Number.isNaN(Date.parse(value));

const SETTING_RULES = {
    onboardingDone: isBoolean,
    useAcknowledged: isBoolean,
    updateIntervalMs: value => Number.isInteger(value) && isWithin(value, INTERVAL_RANGE_MS),
    speedUnit: oneOf(['kmh', 'mph']),
    lastMode: oneOf(['fixed', 'move']),
    lastPreset: oneOf([...Object.keys(PRESET_SPEEDS_KMH), 'custom']),
    lastSpeedKmh: value => isWithin(value, SPEED_RANGE_KMH),
    lastBearingDeg: value => isWithin(value, {min: 0, max: 359.9}),
    lastTarget: value => value === null || isPoint(value),
    tileUrl: isAddress,
    primaryGeocoderUrl: isAddress,
    secondaryGeocoderUrl: isAddress,
    usePhoneGeocoder: isBoolean
};

const isBookmark = (value, slot) =>
    isPoint(value) &&
    value.slot === slot &&
    isText(value.label) &&
    !readLabel(value.label).error &&
    isTime(value.createdAt) &&
    isTime(value.updatedAt);

/** One row of JSON for each bookmark and each setting, so that damage to one spares the rest. */
export const toRows = ({bookmarks, settings}) =>
    Object.fromEntries(
        [
            ['version', FORMAT_VERSION],
            ...SLOTS.map(slot => [`bookmark.${slot}`, bookmarkIn(bookmarks, slot) ?? null]),
            ...Object.keys(SETTING_RULES).map(name => [`setting.${name}`, settings[name]])
        ].map(([key, value]) => [key, JSON.stringify(value ?? null)])
    );

// A row that is not JSON gives undefined, which no rule accepts.
const parseRow = text => {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
};

const keepSoundEntries = entries => {
    const lostEntries = [];
    const isSound = (key, rule) => {
        const sound = key in entries && rule(entries[key]);
        if (key in entries && !sound) {
            lostEntries.push(key);
        }
        return sound;
    };

    const bookmarks = SLOTS.filter(slot =>
        isSound(`bookmark.${slot}`, value => value === null || isBookmark(value, slot))
    )
        .map(slot => entries[`bookmark.${slot}`])
        .filter(Boolean);

    const settings = {...DEFAULT_SETTINGS};
    for (const [name, rule] of Object.entries(SETTING_RULES)) {
        const key = `setting.${name}`;
        if (key in entries) {
            settings[name] = isSound(key, rule) ? entries[key] : FALLBACK_SETTINGS[name];
        }
    }
    // A preset's chip must not stand beside another speed because one of the two was lost.
    if (lostEntries.includes('setting.lastSpeedKmh')) {
        settings.lastSpeedKmh = PRESET_SPEEDS_KMH[settings.lastPreset] ?? settings.lastSpeedKmh;
    } else if (lostEntries.includes('setting.lastPreset')) {
        settings.lastPreset = 'custom';
    }
    return {bookmarks, settings, lostEntries};
};

/** `{status: 'ready', bookmarks, settings, lostEntries}`, or `{status: 'newer'}`. */
export const fromRows = async rows => {
    const entries = Object.fromEntries(
        Object.entries(rows).map(([key, text]) => [key, parseRow(text)])
    );
    const version = Number.isInteger(entries.version) ? entries.version : FORMAT_VERSION;
    if (version > FORMAT_VERSION) {
        return {status: 'newer'};
    }
    const migrate = createMigrate(MIGRATIONS);
    const current = await migrate({...entries, _persist: {version}}, FORMAT_VERSION);
    return {status: 'ready', ...keepSoundEntries(current)};
};
