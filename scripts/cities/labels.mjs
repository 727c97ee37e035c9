import {fold, foldWords} from '../../utils/fold.js';

// Short and older names that neither GeoNames' codes nor the initials give.
const OTHER_LABELS = {
    CD: ['DRC', 'DR Congo'],
    CI: ['Ivory Coast'],
    CZ: ['Czech Republic'],
    GB: ['Great Britain', 'Britain'],
    MM: ['Burma'],
    NL: ['Holland', 'The Netherlands'],
    TR: ['Turkey'],
    US: ['USA', 'United States of America', 'America'],
    Alberta: ['AB'],
    Manitoba: ['MB'],
    'Newfoundland and Labrador': ['NL'],
    Quebec: ['QC'],
    Queensland: ['QLD'],
    Saskatchewan: ['SK']
};

const regionNameIn = (language, countryCode) =>
    new Intl.DisplayNames([language, 'en'], {type: 'region'}).of(countryCode);

export const countryName = countryCode =>
    regionNameIn('en', countryCode).replace(/ SAR China$/, '');

const initials = name => {
    const words = foldWords(name);
    return words.length > 1 ? words.map(word => word[0]).join('') : '';
};

/** What people add to a city's name to say which one they mean: "tx", "texas", "usa". */
export const labelsOf = ({region, regionCode, country, countryCode}) => {
    const localLanguage = new Intl.Locale(`und-${countryCode}`).maximize().language;
    const labels = [
        region,
        /^[A-Z]+$/.test(regionCode) ? regionCode : initials(region),
        ...foldWords(region).filter(word => word.length > 3),
        country,
        countryCode,
        initials(country),
        foldWords(country).at(-1),
        regionNameIn(localLanguage, countryCode),
        ...(OTHER_LABELS[countryCode] ?? []),
        ...(OTHER_LABELS[region] ?? [])
    ];
    return [...new Set(labels.map(fold))].filter(label => /^[a-z0-9]+$/.test(label));
};
