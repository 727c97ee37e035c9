import {pairAngles, readAngle} from './angle';

// Patterns over the shape of a text. tokens.js has the alphabet.
const MINUTES = '(?:[im][ifpsm]?|[fp])';

/** An angle that is clear without a compass point: its parts are marked, or it is one number. */
export const MARKED_ANGLE = `(?:D${MINUTES}|im[ifps]?|[ifpDF])`;

/** Beside a compass point, "48 51 30" and "48:51:30" are angles too. */
export const ANY_ANGLE = `(?:[iD]${MINUTES}|[ifpDFc])`;

/** One whole coordinate, with or without its compass point. */
export const VALUE = `(?:H${ANY_ANGLE}|${ANY_ANGLE}H|c|${MARKED_ANGLE}(?![ifpms]))`;

/** The few kinds on either side of a match. */
export const around = ({input: shape, index, 0: {length}}) => ({
    before: shape.slice(Math.max(0, index - 2), index),
    after: shape.slice(index + length, index + length + 4)
});

/** The tokens of the two angles that a pattern captured. */
export const sidesOf = (tokens, match) => {
    const [first, second] = match.slice(1).filter(Boolean);
    const end = match.index + match[0].length;
    return [
        tokens.slice(match.index, match.index + first.length),
        tokens.slice(end - second.length, end)
    ];
};

export const readSides = sides => pairAngles(...sides.map(readAngle));

/** The shape with its matches turned into plain words, so that nothing is read twice. */
export const blankOut = (shape, matches) => {
    const kinds = shape.split('');
    matches.forEach(match => kinds.fill('w', match.index, match.index + match[0].length));
    return kinds.join('');
};
