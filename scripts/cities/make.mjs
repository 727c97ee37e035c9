import {writeFileSync} from 'node:fs';
import {readCities} from './geonames.mjs';
import {countryName, labelsOf} from './labels.mjs';
import {packCities} from './pack.mjs';

const cities = readCities()
    .map(city => ({...city, country: countryName(city.countryCode)}))
    .map(city => ({...city, labels: labelsOf(city)}));

writeFileSync(
    new URL('../../assets/cities/cities.json', import.meta.url),
    `${JSON.stringify(packCities(cities), null, 1)}\n`
);
console.log(`Wrote ${cities.length} cities.`);
