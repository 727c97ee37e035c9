// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = {
    æ: 'ae',
    ð: 'd',
    đ: 'd',
    ə: 'a',
    ǝ: 'a',
    ħ: 'h',
    ı: 'i',
    ł: 'l',
    ø: 'o',
    œ: 'oe',
    ß: 'ss',
    þ: 'th',
    ς: 'σ'
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

// Accents, apostrophes of every kind and invisible marks: none of them ends a word.
const MARKS = /[\u0300-\u036f]|['`\u00ad\u02b9-\u02bf\u2018\u2019\u200b-\u200f\u202a-\u202e]/g;
const WORD = /[a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/g;

/** The words of a text without case, accents or punctuation: "Łódź (PL)" gives lodz, pl. */
export const foldWords = text =>
    text
        .normalize('NFKD')
        .toLowerCase()
        .replace(MARKS, '')
        .replace(SPECIAL_LETTER, letter => PLAIN_LETTERS[letter])
        .match(WORD) ?? [];

/** The same without the gaps, so that "Winston-Salem" and "winstonsalem" are equal. */
export const fold = text => foldWords(text).join('');
