import fc from 'fast-check';
import {findCities} from '../../../services/search/cities';
import {countCities} from '../../../services/search/cities/format';
import {loadCityList} from '../../../services/search/cities/list';
import {readCity} from '../../../services/search/cities/lookup';
import {isPoint} from '../../../utils/point';

const find = async (query, limit = 6) =>
    (await findCities(query, limit)).map(({name, detail, country}) =>
        [name, detail, country].join(', ')
    );

test.each([
    ['lon', 'London, England'],
    ['new york', 'New York City'],
    ['mexico city', 'Mexico City'],
    // Case, accents and punctuation
    ['sao paulo', 'São Paulo'],
    ['lodz', 'Łódź'],
    ['İSTANBUL', 'Istanbul'],
    ['tromso', 'Tromsø'],
    ['duesseldorf', 'Düsseldorf'],
    ['winston salem', 'Winston-Salem'],
    ['xian', 'Xi’an'],
    ['st petersburg', 'Saint Petersburg'],
    ['saint louis', 'St. Louis, Missouri'],
    ['ft. worth', 'Fort Worth'],
    // Later words and other names
    ['vegas', 'Las Vegas'],
    ['München', 'Munich'],
    ['cologne', 'Köln'],
    ['firenze', 'Florence, Tuscany'],
    ['bombay', 'Mumbai'],
    ['roma', 'Rome, Lazio'],
    ['geneva', 'Genève'],
    ['salisbury', 'Salisbury, England'],
    ['Москва', 'Moscow'],
    ['nyc', 'New York City'],
    // Narrowing
    ['paris, texas', 'Paris, Texas'],
    ['paris fr', 'Paris, Île-de-France'],
    ['paris tx usa', 'Paris, Texas'],
    ['london uk', 'London, England'],
    ['london, on', 'London, Ontario'],
    ['portland or', 'Portland, Oregon'],
    ['portland me', 'Portland, Maine'],
    ['jackson mi', 'Jackson, Michigan'],
    ['Washington, D.C.', 'Washington, District of Columbia'],
    ['washington dc', 'Washington, District of Columbia'],
    ['victoria bc', 'Victoria, British Columbia'],
    ['cordoba españa', 'Córdoba, Andalusia'],
    ['san fran, ca', 'San Francisco, California']
])('%s gives %s first', async (query, start) => {
    expect((await find(query))[0].slice(0, start.length)).toBe(start);
});

test('exact names come first, and then larger cities, later words included', async () => {
    expect(await find('york', 3)).toEqual([
        'York, England, United Kingdom',
        'York, Pennsylvania, United States',
        'New York City, New York, United States'
    ]);
});

test.each(['paris, japan', 'eiffel tower', 'main st', '???', '🗼🗼🗼', 'constructor', 'x'])(
    '%s gives no city',
    async query => expect(await find(query)).toEqual([])
);

test('positions keep their five decimals and their signs', async () => {
    expect(await findCities('buenos aires', 1)).toMatchObject([
        {latitude: -34.61315, longitude: -58.37723}
    ]);
});

test('every city has a position, and is found by its name, region and country', async () => {
    const list = await loadCityList();
    const lost = [];
    for (let number = 0; number < countCities(list); number++) {
        const city = readCity(list, number);
        const found = await findCities(`${city.name}, ${city.detail}, ${city.country}`, 8);
        if (!isPoint(city) || !found.some(({latitude}) => latitude === city.latitude)) {
            lost.push(city.name);
        }
    }
    expect(countCities(list)).toBeGreaterThan(26000);
    expect(lost).toEqual([]);
});

test('any text gives distinct cities within the limit', () =>
    fc.assert(
        fc.asyncProperty(
            fc.oneof(fc.string({unit: 'binary'}), fc.stringMatching(/^[aelns ,=>\n]{0,9}$/)),
            async query => {
                const cities = await findCities(query, 6);
                expect(cities.length).toBeLessThanOrEqual(6);
                expect(cities.every(isPoint)).toBe(true);
                expect(new Set(cities.map(city => JSON.stringify(city))).size).toBe(cities.length);
            }
        ),
        {seed: 4, numRuns: 500}
    ));
