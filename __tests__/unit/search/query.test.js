import fc from 'fast-check';
import {readQuery} from '../../../services/search/query';

test.each([
    '10115',
    '114 55',
    '602 00',
    '100-0001',
    '00-950',
    '94043-1351',
    '1012 NX',
    'N1 9GU',
    'SW1',
    'E14 5',
    '221b',
    '10 Downing St',
    '1600 Pennsylvania Ave NW, Washington, DC 20500',
    '350 5th Ave, 10118',
    'Hauptstr. 5, 10115 Berlin',
    '100 N 200 W, Provo',
    '1-1-2 Oshiage',
    'Essen, ',
    'Route 66'
])('%s is searched for', text => {
    expect(readQuery(text)).toEqual({kind: 'text', text: text.trim()});
});

test.each([
    '48.',
    '48.8584',
    '48,85',
    '-33',
    '−33',
    '48°51',
    'N 48° 51′ 30″ E',
    '٤٨٫٨٥',
    '95.5, 200.1',
    'lat 48.8584 lon',
    '48 51 30 N 2',
    '48.85 N, lon',
    'POINT(2.2',
    'geo:48',
    'http',
    'see https://maps.example/place',
    'maps.app.goo.gl/abc123'
])('%s stays on the phone', text => {
    expect(readQuery(text)).toMatchObject({kind: 'withheld', reason: expect.any(String)});
});

test.each([
    '48.8584, 2.2945',
    `https://www.openstreetmap.org/?mlat=48.8584&mlon=2.2945&note=${'x'.repeat(300)}`
])('coordinates and links of any length are a point (%#)', text => {
    expect(readQuery(text)).toEqual({kind: 'point', point: {latitude: 48.8584, longitude: 2.2945}});
});

test('no stage of typing a decimal position is sent', () => {
    const degrees = limit => fc.double({min: -limit, max: limit, noNaN: true});
    const neverSent = (latitude, longitude, gap) => {
        const text = latitude.toFixed(5) + gap + longitude.toFixed(5);
        return Array.from(text).every(
            (_, end) => readQuery(text.slice(0, end + 1)).kind !== 'text'
        );
    };
    const gaps = fc.constantFrom(', ', ',', ' ', '; ', ' / ');
    fc.assert(fc.property(degrees(90), degrees(180), gaps, neverSent), {seed: 4});
});

test('length counts characters, without the spaces around them', () => {
    expect(readQuery('  ab  ').kind).toBe('short');
    expect(readQuery('🗼🗼').kind).toBe('short');
    expect(readQuery('🗼'.repeat(200)).kind).toBe('text');
    expect(readQuery('x'.repeat(201)).reason).toMatch(/200 characters/);
    expect(readQuery('x'.repeat(1e6)).kind).toBe('withheld');
});

test('pasted text loses its line breaks, invisible marks and half emoji', () => {
    expect(readQuery('\u200eBig\u00a0Ben\n London\ud83d').text).toBe('Big Ben London');
});
