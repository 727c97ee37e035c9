import {fillAddress, hostOf} from '../../utils/addresses';
import {SearchError} from './SearchError';
import {askAddress} from './addressSource';
import {download} from './download';

const SAMPLE_QUERY = 'Paris';

// A vector tile starts with its first layer, and each layer's name is plain text.
const LAYER_TAG = 0x1a;
const SHORTBREAD_WORLD_LAYERS = ['ocean', 'boundaries', 'boundary_labels', 'place_labels'];

const holdsText = (bytes, text) => {
    const codes = Array.from(text, letter => letter.charCodeAt(0));
    for (let at = bytes.indexOf(codes[0]); at >= 0; at = bytes.indexOf(codes[0], at + 1)) {
        if (codes.every((code, offset) => bytes[at + offset] === code)) {
            return true;
        }
    }
    return false;
};

/** Searches for a sample and resolves to a sentence on what came back. Rejects with a SearchError. */
export const checkGeocoderAddress = async (address, signal) => {
    const places = await askAddress(address, SAMPLE_QUERY, signal);
    if (places.length === 0) {
        return `${hostOf(address)} answered, with no places for “${SAMPLE_QUERY}”.`;
    }
    const {name, detail, country} = places[0];
    const count = places.length === 1 ? '1 place' : `${places.length} places, the first`;
    return `“${SAMPLE_QUERY}” gave ${count}: ${[name, detail, country].filter(Boolean).join(', ')}.`;
};

/** The same for the one tile that covers the world. */
export const checkTileAddress = async (address, signal) => {
    const url = fillAddress(address, {z: 0, x: 0, y: 0});
    const host = hostOf(address);
    const bytes = new Uint8Array(
        await download(url, {signal, responseType: 'arraybuffer', maxMegabytes: 8})
    );
    if (bytes.length === 0) {
        return `${host} answered, with an empty world tile.`;
    }
    if (bytes[0] !== LAYER_TAG) {
        throw new SearchError('malformed', `${host} sent something that is not a vector tile.`);
    }
    const hasLayer = name => holdsText(bytes, `\n${String.fromCharCode(name.length)}${name}`);
    if (!SHORTBREAD_WORLD_LAYERS.some(hasLayer)) {
        throw new SearchError('malformed', `${host} sent a vector tile with no Shortbread layers.`);
    }
    return `${host} sent a Shortbread tile of ${Math.ceil(bytes.length / 1024)} KB.`;
};
