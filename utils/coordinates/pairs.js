import {ANY_ANGLE, MARKED_ANGLE, pairAngles, readAngle} from './angle';
import {refuse} from './refusals';
import {shapeOf, tokenize} from './tokens';

// Patterns over the shape of a text; tokens.js has the alphabet.
const VALUE = `(?:H${ANY_ANGLE}|${ANY_ANGLE}H|c|${MARKED_ANGLE}(?![ifpms]))`;
const LABELLED = new RegExp(`[AO],?${VALUE}`, 'g');
const LABELS_AFTER = new RegExp(`(${VALUE}[AO]),?(${VALUE}[AO])`, 'g');
const LETTERED = new RegExp(
    `(H${ANY_ANGLE})[,-]?(H${ANY_ANGLE})|(${ANY_ANGLE}H)[,-]?(${ANY_ANGLE}H)`,
    'g'
);
const WHOLE_PAIR = new RegExp(`^(${MARKED_ANGLE}|c),?(${MARKED_ANGLE}|c)$`);
// Among other words, only numbers that could hardly be anything else count.
const TELLING = '(?:Dm[s]?|[pF])';
const TELLING_PAIR = new RegExp(`(${TELLING}),?(${TELLING})`, 'g');
const ONE_ANGLE = new RegExp(`^[AO]?(?:${VALUE}),?$`);

const CORE = /^[,AO]*([^,AO](?:.*[^,AO])?)/;
const LIST_OF_NUMBERS = /\[\s*[-+\d.]+\s*,[-+\d.,\s]+\]|\bpoint ?\(|^[-\d.]+,[-\d.]+,[-\d.]+$/i;
const ONE_NUMBER_IN_BRACKETS = /\(\d{1,3}[.,]\d{1,20}\)/;

/** The tokens of the two angles that a pair pattern captured. */
const sidesOf = (tokens, match) => {
    const [first, second] = match.slice(1).filter(Boolean);
    const end = match.index + match[0].length;
    return [
        tokens.slice(match.index, match.index + first.length),
        tokens.slice(end - second.length, end)
    ];
};

const readSides = sides => pairAngles(...sides.map(readAngle));

const findLabelled = (tokens, shape) => {
    const matches = [...shape.matchAll(LABELLED)];
    const [latitudes, longitudes] = ['A', 'O'].map(label =>
        matches
            .filter(match => match[0][0] === label)
            .map(match => readAngle(tokens.slice(match.index, match.index + match[0].length)))
    );
    if (latitudes.length === 0 || longitudes.length === 0) {
        const after = [...shape.matchAll(LABELS_AFTER)];
        return {matches: after, findings: after.map(match => readSides(sidesOf(tokens, match)))};
    }
    const findings = [
        ...latitudes.map(latitude => pairAngles(latitude, longitudes[0])),
        ...longitudes.map(longitude => pairAngles(latitudes[0], longitude))
    ];
    const hasLooseDash = matches.some(match => /^-,?$/.test(around(shape, match).after));
    return {matches, findings: hasLooseDash ? [refuse('unclear_dash')] : findings};
};

const around = (shape, {index, 0: {length}}) => ({
    before: shape.slice(Math.max(0, index - 2), index),
    after: shape.slice(index + length, index + length + 2)
});

const findLettered = (tokens, shape) => {
    const core = CORE.exec(shape)?.[1];
    // "50 S 100 W, Provo" is a street address.
    const matches = [...shape.matchAll(LETTERED)].filter(
        ([pair]) => pair === core || !/(^|[H,-])[ic]($|H|,)/.test(pair.replace(/c/g, 'F'))
    );
    const findings = matches.map(match => {
        const sides = sidesOf(tokens, match);
        const {before, after} = around(shape, match);
        const leads = match[0][0] === 'H';
        // Unmarked minutes on one side only may be a stray number: "Stop 3 48.85N 2.29E".
        const isLopsided = /[iDm][ifp]/.test(match[0]) && sides[0].length !== sides[1].length;
        const spills = leads ? /^[Hms]/.test(after) : /[iDFm]$|[Dm],$/.test(before);
        return isLopsided || spills ? refuse('unclear_numbers') : readSides(sides);
    });
    return {matches, findings};
};

const findTelling = (tokens, shape) => {
    const matches = [...shape.matchAll(TELLING_PAIR)];
    const findings = matches.map(match => {
        const {before, after} = around(shape, match);
        if (before.endsWith('-') || /^-($|[^ifp])/.test(after)) {
            return refuse('unclear_dash');
        }
        if (before.endsWith('H') || /^H|^,H$/.test(after)) {
            return refuse('one_letter');
        }
        const spills = /[fDms],?$/.test(before) || /^[ms]/.test(after);
        if (spills || (/m$/.test(match[0]) && /^[ifp]/.test(after))) {
            return refuse('unclear_numbers');
        }
        // A third precise number is an altitude, a time or half of the next point.
        const isOddOneOut =
            /^,?[pF]/.test(after) &&
            !/^,?[pF],?[pF]/.test(shape.substr(match.index + match[0].length, 4));
        return isOddOneOut ? refuse('unclear_numbers') : readSides(sidesOf(tokens, match));
    });
    return {matches, findings};
};

const findWholePair = (tokens, shape) => {
    const core = CORE.exec(shape);
    const match = core && WHOLE_PAIR.exec(core[1]);
    if (!match) {
        return null;
    }
    const sides = sidesOf(tokens.slice(core[0].length - core[1].length), match);
    const numbers = sides.flat();
    const digits = numbers.map(({parts}) => parts.join(':'));
    const isUnsigned = !numbers.some(({sign}) => sign);
    // "114 55" and "010 01" are postcodes, "10:30 11:45" are times, "48° 51.5" is one angle.
    const isPostcode = core[1] === 'ii' && isUnsigned && /^\d{3}|,\d{4}|\b0\d/.test(digits.join());
    const isTimes = core[1].includes('c') && !/^c,?c$/.test(core[1]);
    const isRoundTimes = core[1].includes('c') && !digits.every(text => text.includes('.'));
    const isOneAngle = ONE_ANGLE.test(core[1]) && !sides[1][0].sign;
    const isRunOn = !core[1].includes(',') && numbers.length > 2 && !/^[Di].*D/.test(core[1]);
    return isPostcode || isTimes || isRoundTimes || isOneAngle || isRunOn ? null : readSides(sides);
};

const blankOut = (shape, matches) => {
    const kinds = shape.split('');
    matches.forEach(match => kinds.fill('w', match.index, match.index + match[0].length));
    return kinds.join('');
};

/** Puts a pair without letters or labels in the order that the text around it gives. */
const inStatedOrder = (finding, text, shape) => {
    if (finding.error) {
        return finding;
    }
    if (ONE_NUMBER_IN_BRACKETS.test(text)) {
        return refuse('unclear_brackets');
    }
    const heading = /O,?A|A,?O/.exec(shape)?.[0];
    if (heading?.startsWith('O')) {
        return {...finding, latitude: finding.longitude, longitude: finding.latitude};
    }
    const mayBeReversed = /O(?:,?[ifpDF]|[w,]{1,20}A)/.test(shape) || LIST_OF_NUMBERS.test(text);
    return {...finding, orderUnknown: !heading && mayBeReversed};
};

/** Every point that the text spells out in numbers, and a refusal for each that is unclear. */
export const findPairs = text => {
    const tokens = tokenize(text);
    const shape = shapeOf(tokens);
    const whole = findWholePair(tokens, shape);
    if (whole) {
        return [inStatedOrder(whole, text, shape)];
    }
    const labelled = findLabelled(tokens, shape);
    const unlabelled = blankOut(shape, labelled.matches);
    const lettered = findLettered(tokens, unlabelled);
    const telling = findTelling(tokens, blankOut(unlabelled, lettered.matches));
    // Photo metadata can keep the hemisphere in a field of its own.
    const hasLooseLetter =
        /itude[ _]?ref/i.test(text) && labelled.matches.some(([value]) => !value.includes('H'));
    return [
        ...(hasLooseLetter ? [refuse('one_letter')] : labelled.findings),
        ...lettered.findings,
        ...telling.findings.map(finding => inStatedOrder(finding, text, unlabelled))
    ];
};

// What is wrong with a text that holds no pair. The first that fits is the cause.
const NEAR_MISSES = [
    [/^[,AO]*\?[,ifp?]*$|^[ifp],\?$/, 'unclear_comma'],
    [/[fpFDms]-[fpFD]|^-[fpFD],?[fpFD]|[fpF],?[fpF]-|[AO]-[fpFD]/, 'unclear_dash'],
    [/^H?[fpF]H?,?H?[fpF]H?$|^H?Dms?H?,?H?Dms?H?$|^iH?,iH?$/, 'one_letter'],
    [/^[AO]?H?(?:[fpF]|[iD]?m[ifps]?|D[ifp]?|i[ifp]{1,2}(?=H))H?,?$|^[AO]i$/, 'one_number'],
    [/[fpF],?[fpF]|Dm|[pF]H?w?,?w?[pF]|[AO][fp]|^[i,]*[fpFD][ifpFDms,H]*$/, 'unclear_numbers']
];

/** Why `findPairs` found nothing: a near miss, or ordinary text such as an address. */
export const explainNoPair = text => {
    if (/^[+-]?\d{1,2},\d{1,3}$/.test(text)) {
        return refuse('unclear_comma');
    }
    const shape = shapeOf(tokenize(text));
    return refuse(NEAR_MISSES.find(([pattern]) => pattern.test(shape))?.[1] ?? 'not_coordinates');
};

/** The one angle that is the whole text; null for anything else. */
export const findSingleAngle = text => {
    const tokens = tokenize(text);
    return ONE_ANGLE.test(shapeOf(tokens)) ? readAngle(tokens) : null;
};
