import {
    PART_NAME,
    splitKey,
    toUnits,
    WHOLE_NAME,
    writeNumber,
    writeRecord
} from '../../services/search/cities/format.js';
import {otherKeys, ownKeys} from './keys.mjs';

const toAscii = text => text.replace(/[^ -~]|[%|]/gu, encodeURIComponent);

/** Every key as `{key, mark, number}`, in the order in which matches are offered. */
const rankKeys = cities => {
    const own = cities.map(ownKeys);
    const ownNames = new Set(own.flatMap(({whole}) => whole));
    const first = [];
    const last = [];
    cities.forEach((city, number) => {
        const add = (list, keys, mark) => list.push(...keys.map(key => ({key, mark, number})));
        const {whole, later} = own[number];
        const {names, codes} = otherKeys(city, own[number]);
        // "Roma" means Rome before any smaller Roma, but "Salisbury" no longer means Harare.
        const isTaken = key => ownNames.has(key) && key.slice(0, 2) !== whole[0].slice(0, 2);

        add(first, whole, WHOLE_NAME);
        add(first, later, PART_NAME);
        add(
            last,
            names.filter(key => !isTaken(key)),
            WHOLE_NAME
        );
        add(last, [...names.filter(isTaken), ...codes], PART_NAME);
    });
    return [...first, ...last];
};

const packKeys = cities => {
    const groups = {};
    for (const {key, mark, number} of rankKeys(cities)) {
        const [group, rest] = splitKey(key);
        groups[group] ??= '\n';
        groups[group] += `${rest}${mark}${writeNumber(number)}\n`;
    }
    return groups;
};

/** The list as the app searches it, from cities that are sorted largest first. */
export const packCities = cities => {
    const regions = new Map();
    let names = '';
    let records = '';
    for (const {name, region, country, labels, latitude, longitude} of cities) {
        const regionLine = `${toAscii(region)}|${toAscii(country)}| ${labels.join(' ')} `;
        if (!regions.has(regionLine)) {
            regions.set(regionLine, regions.size);
        }
        records += writeRecord({
            nameStart: names.length,
            region: regions.get(regionLine),
            latitude: toUnits(latitude),
            longitude: toUnits(longitude)
        });
        names += toAscii(name);
    }
    return {records, names, regions: [...regions.keys()], keys: packKeys(cities)};
};
