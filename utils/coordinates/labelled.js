import {pairAngles, readAngle} from './angle';
import {refuse} from './refusals';
import {MARKED_ANGLE, VALUE, around, readSides, sidesOf} from './shapes';

const LABEL_FIRST = new RegExp(`H[AO],?${MARKED_ANGLE}|[AO],?${VALUE}`, 'g');
const LABELS_LAST = new RegExp(`(${VALUE}[AO]),?(${VALUE}[AO])`, 'g');

// The hemisphere in a field of its own, as in "LatitudeRef: S", or in a word that we don't know.
const HEMISPHERE_APART = /[AO]w{1,2}H|[AO][ifpDF],H(?:,|$)|^[AO][fpF]w,?[AO][fpF]w$/;

/** Points whose numbers carry labels, and the `matches` that they were read from. */
export const findLabelled = (tokens, shape) => {
    const matches = [...shape.matchAll(LABEL_FIRST)];
    const [latitudes, longitudes] = ['A', 'O'].map(label =>
        matches
            .filter(([value]) => value.includes(label))
            .map(match => readAngle(tokens.slice(match.index, match.index + match[0].length)))
    );
    if (latitudes.length === 0 || longitudes.length === 0) {
        const pairs = [...shape.matchAll(LABELS_LAST)];
        return {matches: pairs, findings: pairs.map(match => readSides(sidesOf(tokens, match)))};
    }
    if (matches.some(match => /^-(?![ifp])/.test(around(match).after))) {
        return {matches, findings: [refuse('unclear_dash')]};
    }
    if (HEMISPHERE_APART.test(shape) && matches.some(([value]) => !value.includes('H'))) {
        return {matches, findings: [refuse('one_letter')]};
    }
    const findings = [
        ...latitudes.map(latitude => pairAngles(latitude, longitudes[0])),
        ...longitudes.map(longitude => pairAngles(latitudes[0], longitude))
    ];
    return {matches, findings};
};
