import {refuse} from './refusals';

/** About 6 m: two spellings of one point may differ by this much through rounding. */
export const ROUNDING_DEGREES = 0.00006;

/** `{degrees, axis, slack}` or a refusal, from the tokens of one angle with its label and letter. */
export const readAngle = tokens => {
    const numbers = tokens.filter(token => token.parts);
    const parts = numbers.flatMap(token => token.parts);
    const values = parts.map(Number);
    const {sign} = numbers[0];
    const letter = tokens.find(({kind}) => kind === 'H');
    const labelled = tokens.map(({kind}) => ({A: 'latitude', O: 'longitude'})[kind]).find(Boolean);

    if (letter && !letter.axis) {
        return refuse('unclear_letter');
    }
    if (letter && labelled && letter.axis !== labelled) {
        return refuse('one_letter');
    }
    if (letter && sign && sign !== letter.sign) {
        return refuse('sign_and_letter');
    }
    if (
        numbers.slice(1).some(token => token.sign) ||
        values.slice(1).some(value => value >= 60) ||
        !values.slice(0, -1).every(Number.isInteger)
    ) {
        return refuse('minutes_range');
    }
    const size = values.reduce((sum, value, index) => sum + value / 60 ** index, 0);
    const last = parts.length - 1;
    const halfStep = 0.5 / 60 ** last / 10 ** (parts[last].split('.')[1] ?? '').length;
    return {
        degrees: size * (letter?.sign ?? sign ?? 1),
        axis: letter?.axis ?? labelled,
        slack: last > 0 ? Math.max(halfStep, ROUNDING_DEGREES) : 0
    };
};

/**
 * A finding, `{latitude, longitude, slack}`, or a refusal. `slack` is how far another spelling of
 * the same point may lie. Without letters or labels, the first angle is the latitude.
 */
export const pairAngles = (first, second) => {
    const refusal = [first, second].find(angle => angle.error);
    if (refusal) {
        return refusal;
    }
    if (first.axis && first.axis === second.axis) {
        return refuse('one_letter');
    }
    const [north, east] = first.axis === 'longitude' ? [second, first] : [first, second];
    return {
        latitude: north.degrees,
        longitude: east.degrees,
        slack: Math.max(north.slack, east.slack)
    };
};

export const reverse = finding =>
    finding.error
        ? finding
        : {...finding, latitude: finding.longitude, longitude: finding.latitude};
