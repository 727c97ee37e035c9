import {reverse} from './angle';
import {findInText} from './formats';
import {refuse} from './refusals';

/*
 * Each site lists where its links keep a point, best first: `pins` mark a place, `centres` only
 * say where the map was looking. Every entry is an array of findings, and the first that is not
 * empty is the answer.
 */

const NUMBER = '(-?\\d{1,12}(?:\\.\\d{1,20})?)';
// In the patterns below, % stands for a number.
const pattern = source => new RegExp(source.replace(/%/g, NUMBER), 'g');

const reversed = findings => findings.map(reverse);

const numbersIn = (text, source) =>
    [...text.matchAll(pattern(source))].map(([, north, east]) => ({
        latitude: Number(north),
        longitude: Number(east)
    }));

/** The point in one parameter or path segment: "48.85,2.29(Tower)", "Tower@48,2" or any notation. */
const pointIn = value => {
    const place = value.replace(/^loc:|^[^@]*@(?=-?\d)/, '').replace(/([\dNSEW])[ +]?\(.*/, '$1');
    const spaced = place.replace(/\+/g, ' ').trim();
    const bare = numbersIn(spaced, '^%, ?%$');
    const findings = bare.length > 0 ? bare : findInText(spaced);
    return findings.length > 0 ? findings : findInText(place);
};

const pointsIn = (link, ...names) => link.values(...names).flatMap(pointIn);

const namedPair = (link, north, east) => {
    const [norths, easts] = [north, east].map(names => link.values(...names.split(' ')));
    return norths.length > 1 || easts.length > 1
        ? [refuse('several_points')]
        : numbersIn(`${norths[0]} ${easts[0]}`.replace(/,/g, '.'), '^% %$');
};

/** Directions name one point only when they have no start and no stops. */
const route = stops => {
    const named = stops.filter(stop => !/^(?:(?:current|my)[ +]location)?$/i.test(stop));
    const findings = named.length === 1 ? pointIn(named[0]) : [];
    return {pins: [findings.length > 0 ? findings : [refuse('directions')]]};
};

// "!1m7" opens a group of 7 fields about the place that was open before this one.
const withoutEarlierPlace = path => {
    const fields = path.split('!');
    const kept = [];
    for (let index = 0; index < fields.length; index++) {
        kept.push(fields[index]);
        index += Number(/^1m(\d+)$/.exec(fields[index])?.[1] ?? 0);
    }
    return kept.join('!');
};

const google = link => {
    const stops = link.values('saddr', 'origin', 'waypoints', 'daddr', 'destination');
    if (link.segments.includes('dir') || stops.length > 0) {
        const inPath = link.segments.slice(link.segments.indexOf('dir') + 1 || Infinity);
        return route([...stops, ...inPath.filter(part => !/^@|^(?:data|am)=/.test(part))]);
    }
    const named = link.segments.filter((_, n) => /^(?:place|search)$/.test(link.segments[n - 1]));
    return {
        pins: [
            numbersIn(withoutEarlierPlace(link.path), '!3d%!4d%'),
            link.values('markers').flatMap(markers => markers.split('|').flatMap(pointIn)),
            pointsIn(link, 'q', 'query', 'viewpoint', 'cbll'),
            named.filter(part => !/^@|^data=/.test(part)).flatMap(pointIn)
        ],
        centres: [
            numbersIn(link.path, '/@%,%(?:[,/]|$)'),
            pointsIn(link, 'll', 'center'),
            reversed(numbersIn(link.values('pb').join(), '!2d%!3d%'))
        ]
    };
};

const apple = link => {
    const stops = link.values('saddr', 'source', 'waypoint', 'daddr', 'destination');
    return stops.length > 0
        ? route(stops)
        : {
              pins: [pointsIn(link, 'coordinate', 'll'), pointsIn(link, 'q', 'query', 'address')],
              centres: [pointsIn(link, 'center'), pointsIn(link, 'sll')]
          };
};

// A name such as "lat" says what the number is, and "#zoom/lat/lon" is a convention of web maps.
const anySite = link => ({
    pins: [
        namedPair(link, 'mlat', 'mlon'),
        namedPair(link, 'lat latitude', 'lon lng long longitude')
    ],
    centres: [numbersIn(link.hash, '^(?:map=)?\\d{1,2}(?:\\.\\d+)?/%/%(?:[/&]|$)')]
});

const openStreetMap = link => {
    if (link.segments.includes('directions')) {
        const stops = link.values('route').flatMap(value => value.split(';'));
        return route(stops.length > 0 ? stops : link.values('from', 'to'));
    }
    const {pins, centres} = anySite(link);
    return {pins: [...pins, pointsIn(link, 'marker', 'pin', 'query')], centres};
};

const geoUri = link => {
    if (/;crs=(?!wgs84\b)/i.test(link.path)) {
        return {pins: [[refuse('other_system')]]};
    }
    // With a query, 0,0 only fills the place of the coordinates.
    const isFiller = link.values('q').length > 0 && /^0(?:\.0+)?,0(?:\.0+)?$/.test(link.path);
    const hasDecimalCommas = /^-?\d+,\d{3,},-?\d+,\d+/.test(link.path);
    const stated = hasDecimalCommas
        ? findInText(link.path)
        : numbersIn(link.path.replace(/[+ ]/g, ''), '^/{0,2}%,%(?:,-?[\\d.]+)?(?:[;(]|$)');
    return {pins: [pointsIn(link, 'q'), isFiller ? [] : stated]};
};

const bing = link =>
    link.values('rtp').length > 0
        ? route([])
        : {
              pins: [
                  numbersIn(link.values('sp').join(), 'point\\.%_%'),
                  pointsIn(link, 'q', 'where1')
              ],
              centres: [numbersIn(link.values('cp').join(), '^%~%$')]
          };

const waze = link =>
    link.values('from').length > 0
        ? route([])
        : {
              pins: [
                  pointsIn(link, 'll', 'latlng'),
                  numbersIn(link.values('to').join(), '^ll\\.%,%')
              ]
          };

const yandex = link => {
    const read = (...names) => reversed(numbersIn(link.values(...names).join('~'), '(?:^|~)%,%'));
    return link.values('rtext').length > 0
        ? route([])
        : {pins: [read('pt', 'whatshere[point]', 'poi[point]')], centres: [read('ll')]};
};

// Wikipedia's coordinate links: params=48_51_30_N_2_17_40_E_type:landmark
const geoHack = link => {
    const [params = ''] = link.values('params');
    return /globe:(?!earth)/i.test(params)
        ? {pins: [[refuse('other_system')]]}
        : {pins: [findInText(params.split(/_[a-z]/)[0].replace(/_/g, ' '))]};
};

const refusing = code => () => ({pins: [[refuse(code)]]});

// Tested against "host/path".
const SITES = [
    [
        /^(?:(?:maps\.app\.)?goo\.gl|g\.co|g\.page|share\.google|maps\.apple|bit\.ly|t\.co|tinyurl\.com|binged\.it)\/|^(?:osm|openstreetmap)\.org\/go\/|^maps\.apple\.com\/p\/|^yandex\.[a-z.]+\/maps\/-\/|^waze\.com\/ul\/h/,
        refusing('short_link')
    ],
    [/^(?:[^/]*\.)?(?:amap\.com|baidu\.com|map\.qq\.com|google\.cn)\//, refusing('other_system')],
    [/^geo\//, geoUri],
    [/^(?:[^/]*\.)?google(?:apis)?\.[a-z.]+\/|^comgooglemaps\//, google],
    [/^maps(?:\.apple\.com)?\//, apple],
    [/^(?:[^/]*\.)?(?:openstreetmap\.[a-z]+|osm\.org|osmand\.net)\//, openStreetMap],
    [/^bing\.com\//, bing],
    [/^(?:ul\.)?waze(?:\.com)?\//, waze],
    [/^(?:maps\.)?yandex\.[a-z.]+\//, yandex],
    [/geohack/, geoHack],
    [/^plus\.codes\//, link => ({pins: [findInText(link.segments.join(' '))]})]
];

export const findOnSite = link => {
    const address = `${link.host}/${link.path.replace(/^\//, '')}`;
    const read = SITES.find(([site]) => site.test(address))?.[1] ?? anySite;
    const {pins, centres = []} = read(link);
    const firstOf = places => places.find(findings => findings.length > 0);
    return (
        firstOf(pins) ?? firstOf(centres)?.map(finding => ({...finding, isMapCentre: true})) ?? []
    );
};
