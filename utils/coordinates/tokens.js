import {toPlainNotation} from './notation';

/*
 * Text becomes tokens whose kind is one character, so that a whole text has a short "shape" that
 * patterns can match:
 *
 *   i  whole number        D  whole degrees, 48°       H  compass point     ,  separator
 *   f  1 or 2 decimals     F  decimal degrees, 48.5°   A  latitude label    -  dash or minus?
 *   p  3 or more decimals  m  minutes, 51'             O  longitude label   w  any other word
 *   c  48:51:30            s  seconds, 30"             ?  unclear commas
 */

const wordsOf = (words, token) => words.split(' ').map(word => [word, token]);
const compass = (axis, sign) => ({kind: 'H', axis, sign});

const WORDS = new Map([
    ...wordsOf('n north nord norte noord', compass('latitude', 1)),
    ...wordsOf('s south sud süd sur sul zuid', compass('latitude', -1)),
    ...wordsOf('e east est este ost oost leste', compass('longitude', 1)),
    ...wordsOf('w west ouest oeste ovest', compass('longitude', -1)),
    ...wordsOf('o', compass(null, 0)),
    ...wordsOf('lat latitude lattitude latitud latitudine breite breitengrad', {kind: 'A'}),
    ...wordsOf('lon lng long longitude longtitude longitud longitudine länge längengrad', {
        kind: 'O'
    }),
    ...wordsOf('and', {kind: ','}),
    ...wordsOf('at is gps coordinates coordinate coords location position deg degrees dd', null)
]);

export const labelKindOf = word => WORDS.get(word.toLowerCase())?.kind;

const LEXEME = new RegExp(
    [
        // Hyphens join degrees and minutes only before a compass point.
        /(\d{1,3}(?::\d\d?){1,2}(?:[.,]\d+)?|\d{1,3}(?:-\d\d){1,2}(?:\.\d{1,9})?(?= ?[NSEW]\b))/,
        /(\.?\d+(?:[.,]\d+)*(?:[eE][+-]\d{1,3}(?![\d.]))?)( ?[°'"])?/,
        // Capitals start a new word, which finds the label in "startLat".
        /([A-ZÀ-Þ]+(?![a-zß-ÿ])|[A-ZÀ-Þ]?[a-zß-ÿ]+)('[a-zA-Z]+)?/,
        /([,;/|&\t\r\n])/,
        /(-)/,
        // Other scripts are words too. Emoji and remaining punctuation are passed over.
        /[\u0100-\u1fff\u3040-\ud7ff]+/
    ]
        .map(pattern => pattern.source)
        .join('|'),
    'g'
);

/** The numbers in a run of digits, points and commas; null if its commas can be read two ways. */
const splitRun = run => {
    const parts = run.split(',');
    if (run.includes('.') || parts.length === 1) {
        return parts;
    }
    if (parts.length === 2) {
        return [parts.join('.')];
    }
    const isPair = parts.length === 4 && parts[1].length > 2 && parts[3].length > 2;
    return isPair ? [`${parts[0]}.${parts[1]}`, `${parts[2]}.${parts[3]}`] : null;
};

const kindOfNumber = (digits, mark) => {
    const decimals = /e/i.test(digits) ? Infinity : (digits.split('.')[1] ?? '').length;
    if (mark) {
        return {'°': decimals ? 'F' : 'D', "'": 'm', '"': 's'}[mark.trim()];
    }
    return decimals > 2 ? 'p' : decimals ? 'f' : 'i';
};

const numberTokens = (run, mark, sign) =>
    splitRun(run)?.flatMap((digits, index, all) => {
        const kind = kindOfNumber(digits, index === all.length - 1 && mark);
        const token = Number.isNaN(Number(digits)) ? {kind: 'w'} : {kind, parts: [digits]};
        return index === 0 ? [{...token, sign}] : [{kind: ','}, token];
    }) ?? [{kind: '?'}];

// A sign touches its number and nothing before it: "2.2-3.4" and "Paris-48.8" hold dashes.
const signAt = (text, index) =>
    /[+-]/.test(text.charAt(index)) && !/[\dA-Za-z°'"]/.test(text.charAt(index - 1))
        ? {'+': 1, '-': -1}[text[index]]
        : undefined;

const dashTokens = (text, index, followsWord) => {
    const before = text.charAt(index - 1);
    const after = text.slice(index + 1, index + 4);
    if (/^\.?\d/.test(after) && signAt(text, index)) {
        return [];
    }
    const endsName = followsWord && before === ' ' && after.startsWith(' ');
    const mayBeMinus = /^ ?\.?\d/.test(after) ? !endsName : /\d/.test(before);
    return [{kind: mayBeMinus ? '-' : ','}];
};

export const tokenize = rawText => {
    const text = toPlainNotation(rawText);
    const tokens = [];
    const add = token => {
        if (token.kind !== ',' || (tokens.length > 0 && tokens[tokens.length - 1].kind !== ',')) {
            tokens.push(token);
        }
    };
    let previous = {};

    for (const match of text.matchAll(LEXEME)) {
        const [lexeme, compound, run, mark, word, elision, separator, dash] = match;
        const {index} = match;
        const touches = previous.end === index;
        const known = word && !elision ? WORDS.get(word.toLowerCase()) : undefined;
        const isWord = !(compound || run || separator || dash || known);

        if (compound) {
            const parts = compound.replace(',', '.').split(/[:-]/);
            add({kind: 'c', parts, sign: signAt(text, index - 1)});
        } else if (run) {
            // Digits that touch other letters are part of a name, a unit or a typing error.
            const found = numberTokens(run, mark, signAt(text, index - 1));
            found
                .map((token, n) => (!n && touches && previous.isName ? {kind: 'w'} : token))
                .forEach(add);
        } else if (dash) {
            dashTokens(text, index, previous.isWord).forEach(add);
        } else if (known !== null) {
            if (word && !known && touches && previous.isBareNumber) {
                tokens.pop();
            }
            add(known ?? {kind: separator ? ',' : 'w'});
        }
        previous = {
            end: index + lexeme.length,
            isWord,
            isName: isWord && Boolean(word),
            isBareNumber: Boolean(run) && !mark
        };
    }
    return tokens;
};

export const shapeOf = tokens => tokens.map(({kind}) => kind).join('');
