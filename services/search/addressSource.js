import {fillAddress, hostOf, readGeocoderAddress} from '../../utils/addresses';
import {SearchError} from './SearchError';
import {download} from './download';
import {readPlaces} from './geojson';

const CACHE_SIZE = 30;
const CACHE_LIFE_MS = 5 * 60 * 1000;
const cache = new Map();

// The language and its region, without the calendar and other preferences that may follow.
const language = () => new Intl.DateTimeFormat().resolvedOptions().locale.split('-u-')[0];

/** The places that the geocoder at an address template gives for the text. */
export const askAddress = async (template, text, signal) => {
    // Settings checks what is typed; this also covers an address that was built in or stored.
    const {address, error} = readGeocoderAddress(template);
    if (error) {
        throw new SearchError('address', `${error}.`);
    }
    const body = await download(fillAddress(address, {query: text}), {
        signal,
        headers: {'Accept-Language': language()}
    });
    return readPlaces(body, hostOf(address));
};

/** The same, from memory when it was asked a moment ago. Failures are not kept. */
export const askAddressOnce = async (template, text, signal) => {
    const key = `${template} ${text}`;
    const known = cache.get(key);
    if (known && Date.now() - known.time < CACHE_LIFE_MS) {
        return known.places;
    }
    const places = await askAddress(template, text, signal);
    cache.delete(key);
    cache.set(key, {places, time: Date.now()});
    if (cache.size > CACHE_SIZE) {
        cache.delete(cache.keys().next().value);
    }
    return places;
};
