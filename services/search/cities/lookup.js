import {foldWords} from '../../../utils/fold';
import {NUMBER_WIDTH, readField, readNumberAt, splitKey, toDegrees, WHOLE_NAME} from './format';

const MOST_WORDS = 16;

/** Fills `found`, up to `limit`, with the wanted cities that have a key starting with `start`. */
const collect = (list, start, isWanted, found, limit) => {
    const [group, rest] = splitKey(start);
    const lines = list.keys[group] ?? '';
    const needle = `\n${rest}`;
    let at = lines.indexOf(needle);
    while (at >= 0 && at < lines.length - 1 && found.size < limit) {
        const lineEnd = lines.indexOf('\n', at + 1);
        const city = readNumberAt(lines, lineEnd - NUMBER_WIDTH);
        if (isWanted(city)) {
            found.add(city);
        }
        at = lines.indexOf(needle, lineEnd);
    }
    return found;
};

/** Whether the words spell a run of labels ("new york usa"), the last one closed by `ending`. */
const spellsLabels = (region, words, ending) => {
    let label = ' ';
    return words.some((word, index) => {
        label += word;
        return index === words.length - 1
            ? region.includes(label + ending)
            : region.includes(`${label} `) && spellsLabels(region, words.slice(index + 1), ending);
    });
};

/** The ways to read a query, likeliest first, as `{start, regionWords, ending}`. */
const readingsOf = query => {
    const words = foldWords(query);
    if (words.length === 0 || words.length > MOST_WORDS) {
        return [];
    }
    // A whole label comes before the start of one: "jackson mi" is Michigan before Mississippi.
    const narrowed = (nameWords, mark) =>
        [' ', ''].map(ending => ({
            start: words.slice(0, nameWords).join('') + mark,
            regionWords: words.slice(nameWords),
            ending
        }));
    const exactNarrowed = fewestWords => {
        const readings = [];
        for (let nameWords = words.length - 1; nameWords >= fewestWords; nameWords--) {
            readings.push(...narrowed(nameWords, WHOLE_NAME));
        }
        return readings;
    };

    const name = words.join('');
    const beforeComma = foldWords(query.split(/[,，、،]/)[0]).length;
    return beforeComma > 0 && beforeComma < words.length
        ? [{start: name + WHOLE_NAME}, ...exactNarrowed(beforeComma), ...narrowed(beforeComma, '')]
        : [{start: name + WHOLE_NAME}, {start: name}, ...exactNarrowed(1)];
};

const regionOf = (list, city) => list.regions[readField(list.records, city, 'region')];

export const readCity = (list, city) => {
    const {records, names} = list;
    const [region, country] = regionOf(list, city).split('|').map(decodeURIComponent);
    const nameEnd = readField(records, city + 1, 'nameStart') || names.length;
    const name = decodeURIComponent(names.slice(readField(records, city, 'nameStart'), nameEnd));
    return {
        name,
        detail: region,
        country,
        latitude: toDegrees(readField(records, city, 'latitude')),
        longitude: toDegrees(readField(records, city, 'longitude'))
    };
};

/** The best `limit` cities of a list for a query: exact names first, then larger cities. */
export const lookUpCities = (list, query, limit) => {
    const found = new Set();
    for (const {start, regionWords, ending} of readingsOf(query)) {
        if (found.size >= limit) {
            break;
        }
        const isWanted = city =>
            !regionWords || spellsLabels(regionOf(list, city), regionWords, ending);
        if (start.endsWith(WHOLE_NAME)) {
            // Other names are listed after own names, but an exact match on either goes by size.
            Array.from(collect(list, start, isWanted, new Set(), Infinity))
                .sort((a, b) => a - b)
                .forEach(city => found.add(city));
        } else {
            collect(list, start, isWanted, found, limit);
        }
    }
    return Array.from(found)
        .slice(0, limit)
        .map(city => readCity(list, city));
};
