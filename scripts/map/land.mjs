import {createRequire} from 'node:module';
import {feature} from 'topojson-client';

const topology = createRequire(import.meta.url)('world-atlas/land-110m.json');

const round = degrees => Number(degrees.toFixed(2));

// A ring that jumps from 180 to -180 would draw as a stripe, so it runs on past 180 instead.
const unwrapRing = ring => {
    let previous = ring[0][0];
    const points = ring.map(([longitude, latitude]) => {
        previous = longitude + 360 * Math.round((previous - longitude) / 360);
        return [round(previous), round(latitude)];
    });
    const [first] = points;
    const [lastLongitude] = points.at(-1);
    const circlesSouthPole = lastLongitude !== first[0];
    return circlesSouthPole ? [...points, [lastLongitude, -90], [first[0], -90], first] : points;
};

// Keeps a hole, such as the Caspian Sea, in the same copy of the world as the land around it.
const centreRing = ring => {
    const middle = ring.reduce((sum, [longitude]) => sum + longitude, 0) / ring.length;
    const shift = 360 * Math.round(middle / 360);
    return ring.map(([longitude, latitude]) => [round(longitude - shift), latitude]);
};

export const makeLand = () => {
    const [{geometry}] = feature(topology, topology.objects.land).features;
    const coordinates = geometry.coordinates.map(rings => rings.map(unwrapRing).map(centreRing));
    return {type: 'Feature', properties: {}, geometry: {type: 'MultiPolygon', coordinates}};
};
