import {readAngle, reverse} from './angle';
import {findLabelled} from './labelled';
import {refuse} from './refusals';
import {ANY_ANGLE, MARKED_ANGLE, VALUE, around, blankOut, readSides, sidesOf} from './shapes';
import {shapeOf, tokenize} from './tokens';

// Patterns over the shape of a text. tokens.js has the alphabet.
const WHOLE_PAIR = new RegExp(`^(${MARKED_ANGLE}|c),?(${MARKED_ANGLE}|c)$|^(ii[fp]),(ii[fp])$`);
const ONE_ANGLE = new RegExp(`^[AO]?${VALUE},?$`);
const LETTERED_PAIR = new RegExp(
    [
        `(H${ANY_ANGLE})[,-]?(H${ANY_ANGLE})`,
        `(${ANY_ANGLE}H)[,-]?(${ANY_ANGLE}H)`,
        '([pF],H),([pF],H)'
    ].join('|'),
    'g'
);
// Among other words, only numbers that could hardly be anything else count.
const PRECISE_PAIR = /(Dms?|[pF]),?(Dms?|[pF])/g;
// What is left between the headings and separators at either end.
const CORE = /^([,AO]*)([^,AO](?:.*[^,AO])?)?/;

// Patterns over the text itself.
const NO_FIXED_ORDER = /\[\s*[-+\d.]+\s*,[-+\d.,\s]+\]|\bpoint ?\(|^[-\d.]+,[-\d.]+,[-\d.]+$/i;
const ONE_NUMBER_IN_BRACKETS = /\(\d{1,3}[.,]\d{1,20}\)/;
const POSTCODE_OR_HOUSE = /^(?:\d{3,} \d+|\d+ \d{4,}|0\d+ \d+|\d+ 0\d+|\d+ ?(?:[/&]|and) ?\d+)$/;

/** The pair that is all the text says, or null. */
const findWholePair = (tokens, shape, text) => {
    const [, lead, core = ''] = CORE.exec(shape);
    const match = WHOLE_PAIR.exec(core);
    if (!match || POSTCODE_OR_HOUSE.test(text)) {
        return null;
    }
    const sides = sidesOf(tokens.slice(lead.length), match);
    const numbers = sides.flat();
    const hasDecimals = ({kind, parts}) => kind === 'c' && parts.join().includes('.');
    // "10:30 11:45" are times, and "48° 51.5" is a single angle.
    const isTime = core.includes('c') && !numbers.every(hasDecimals);
    const isOneAngle = ONE_ANGLE.test(core) && !sides[1][0].sign;
    const isRunOn = numbers.length > 2 && !/,|^[Di].*D/.test(core);
    return isTime || isOneAngle || isRunOn ? null : readSides(sides);
};

const findLettered = (tokens, shape) => {
    const [, , core] = CORE.exec(shape);
    // With plain whole numbers and more words, it is a street address: "50 S 100 W, Provo".
    const matches = [...shape.matchAll(LETTERED_PAIR)].filter(
        ([pair]) => pair === core || !/(?:^|[H,-])i(?:$|[H,])/.test(pair)
    );
    const findings = matches.map(match => {
        const sides = sidesOf(tokens, match);
        const {before, after} = around(match);
        // Unmarked minutes on one side only may be a stray number: "Stop 3 48.85N 2.29E".
        const isLopsided = /[iDm][ifp]/.test(match[0]) && sides[0].length !== sides[1].length;
        const goesOn = match[0][0] === 'H' ? /^[Hms]/.test(after) : /[iDFm]$|[Dm],$/.test(before);
        return isLopsided || goesOn ? refuse('unclear_numbers') : readSides(sides);
    });
    return {matches, findings};
};

const readPrecisePair = (tokens, match) => {
    const {before, after} = around(match);
    if (before.endsWith('-') || /^-(?![ifp])/.test(after)) {
        return refuse('unclear_dash');
    }
    if (before.endsWith('H') || /^H|^,H(?:,|$)/.test(after)) {
        return refuse('one_letter');
    }
    const isPartOfMore =
        /[fDms],?$/.test(before) ||
        /^[ms]/.test(after) ||
        (match[0].endsWith('m') && /^[ifp]/.test(after));
    // A third precise number may be an altitude, or the first of them a time.
    const hasOddOneOut = /^,?[pF](?!,?[pF])/.test(after);
    return isPartOfMore || hasOddOneOut
        ? refuse('unclear_numbers')
        : readSides(sidesOf(tokens, match));
};

const findPrecise = (tokens, shape) => {
    const matches = [...shape.matchAll(PRECISE_PAIR)];
    const hasRougherPair = matches.length > 0 && /[fp],?[fp]/.test(blankOut(shape, matches));
    return hasRougherPair
        ? [refuse('unclear_numbers')]
        : matches.map(match => readPrecisePair(tokens, match));
};

/** Puts a pair without letters or labels in the order that the text around it gives. */
const orderFrom = (text, shape) => {
    if (ONE_NUMBER_IN_BRACKETS.test(text)) {
        return finding => (finding.error ? finding : refuse('unclear_brackets'));
    }
    const heading = /O,?A|A,?O/.exec(shape)?.[0];
    const orderUnknown =
        !heading && (/O(?:,?[ifpDF]|[w,]{1,20}A)/.test(shape) || NO_FIXED_ORDER.test(text));
    return heading?.startsWith('O') ? reverse : finding => ({...finding, orderUnknown});
};

/** Every point that the text spells out in numbers, and a refusal for each that is unclear. */
export const findPairs = text => {
    const tokens = tokenize(text);
    const shape = shapeOf(tokens);
    const whole = findWholePair(tokens, shape, text);
    if (whole) {
        return [whole].map(orderFrom(text, shape));
    }
    const labelled = findLabelled(tokens, shape);
    const unlabelled = blankOut(shape, labelled.matches);
    const lettered = findLettered(tokens, unlabelled);
    const precise = findPrecise(tokens, blankOut(unlabelled, lettered.matches));
    return [
        ...labelled.findings,
        ...lettered.findings,
        ...precise.map(orderFrom(text, unlabelled))
    ];
};

// What is wrong with a text that holds no pair. The first that fits is the cause.
const NEAR_MISSES = [
    [/^[,AO]*\?[,ifp?]*$|^[ifp],\?$/, 'unclear_comma'],
    [/[fpFDms]-[fpFD]|^-[fpFD],?[fpFD]|[fpF],?[fpF]-|[AO]-[fpFD]/, 'unclear_dash'],
    [/^(?=.*H)H?(?:[fpF]|Dms?)H?,?H?(?:[fpF]|Dms?)H?$/, 'one_letter'],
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
