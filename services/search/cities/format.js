// The city list is a few long strings that are searched as they are, so loading it parses nothing.
// All but one are ASCII, since Hermes doubles the size of a string with any other character.
//
//   records  One fixed-width record a city, largest city first. A city's number is its rank.
//   names    The names end to end, percent-encoded.
//   regions  "region|country|labels" for each region; the labels are what may narrow a search.
//   keys     For each pair of first letters, lines of the rest of a key, a mark and a city's
//            number, best first.

// Numbers are written with the 92 characters from # to ~.
const ZERO = 35;
const RADIX = 92;
const UNITS_PER_DEGREE = 1e5;

export const NUMBER_WIDTH = 3;

/** Marks a key that is a whole name of its city; typing all of it is an exact match. */
export const WHOLE_NAME = '=';
/** Marks any other key: the later words of a name, a code, a name that is better known elsewhere. */
export const PART_NAME = '>';

const FIELDS = {nameStart: [0, 4], region: [4, 6], latitude: [6, 10], longitude: [10, 14]};
const RECORD_WIDTH = 14;

export const writeNumber = (number, width = NUMBER_WIDTH) =>
    (width > 1 ? writeNumber(Math.floor(number / RADIX), width - 1) : '') +
    String.fromCharCode(ZERO + (number % RADIX));

export const readNumberAt = (text, start, width = NUMBER_WIDTH) => {
    let number = 0;
    for (let at = start; at < start + width; at++) {
        number = number * RADIX + text.charCodeAt(at) - ZERO;
    }
    return number;
};

export const countCities = list => list.records.length / RECORD_WIDTH;

export const writeRecord = values =>
    Object.entries(FIELDS)
        .map(([field, [start, end]]) => writeNumber(values[field], end - start))
        .join('');

/** NaN past the last record. */
export const readField = (records, city, field) => {
    const span = FIELDS[field];
    return readNumberAt(records, city * RECORD_WIDTH + span[0], span[1] - span[0]);
};

export const toUnits = degrees => Math.round((degrees + 180) * UNITS_PER_DEGREE);

export const toDegrees = units => (units - 180 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;

/** The group that holds a key, and the part of the key that its line spells out. */
export const splitKey = key =>
    /^[a-z0-9]{2}/.test(key) ? [key.slice(0, 2), key.slice(2)] : ['other', key];
