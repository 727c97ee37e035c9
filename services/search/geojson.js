import {SearchError} from './SearchError';
import {distinctPlaces, firstText, tidyText, toPlace} from './places';

// Enough for any geocoder's page of results, and a bound on the work that a faulty one can cause.
const MAX_FEATURES = 200;

// Photon, Pelias, Addok and Nominatim each have their own words for the parts of an address.
const readFeature = feature => {
    const {type, coordinates} = feature?.geometry ?? {};
    if (type !== 'Point') {
        return null;
    }
    const properties = feature.properties?.geocoding ?? feature.properties ?? {};
    const parts = {...properties.address, ...properties};
    return toPlace({
        name: parts.name,
        number: firstText(parts.housenumber, parts.house_number),
        street: firstText(parts.street, parts.road),
        areas: [
            firstText(parts.city, parts.town, parts.village, parts.locality, parts.county),
            firstText(parts.state, parts.region, tidyText(parts.context).replace(/^\d\w*, /, ''))
        ],
        country: parts.country,
        label: firstText(parts.label, parts.display_name),
        longitude: coordinates?.[0],
        latitude: coordinates?.[1]
    });
};

const parse = body => {
    try {
        return JSON.parse(body.replace(/^\ufeff/, ''));
    } catch {
        return null;
    }
};

const describeBody = body => {
    if (body.trim() === '') {
        return 'an empty reply';
    }
    return /^\s*</.test(body) ? 'a web page, not GeoJSON' : 'a reply that is not GeoJSON';
};

/** The places in a geocoder's reply. Throws when the reply is of no use, so that it is not "empty". */
export const readPlaces = (body, host) => {
    const features = parse(body)?.features;
    if (!Array.isArray(features)) {
        throw new SearchError('malformed', `${host} sent ${describeBody(body)}.`);
    }
    const places = distinctPlaces(features.slice(0, MAX_FEATURES), readFeature);
    if (features.length > 0 && places.length === 0) {
        throw new SearchError('malformed', `${host} sent results with no name or position.`);
    }
    return places;
};
