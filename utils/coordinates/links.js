import {cleanNumberText} from '../number';
import {ROUNDING_DEGREES} from './angle';
import {refuse} from './refusals';
import {findOnSite} from './sites';

// A link runs to the next space, unless that space follows the comma of a pair.
const LINK =
    /(?:\b(?:https?|comgooglemaps|maps|waze):\/\/|\b(?:geo|google\.navigation|google\.streetview):(?=[^\s]| -?\d)|\b(?:[a-z\d-]{1,30}\.){1,4}(?!lat|lon|lng)[a-z]{2,6}(?=\/[\w@?#]|\?\w)) ?(?:, (?=[-+]?\d{1,3}\.\d)|(?!\]\(|",)[^\s<>])+/gi;
const CLOSING_MARKS = '.,;:!?)]}"\'*_`»”’。、';
const MOST_WRAPPERS = 3;

const decodeOnce = text =>
    text.replace(/(?:%[\da-f]{2})+/gi, escapes => {
        try {
            return decodeURIComponent(escapes);
        } catch {
            return escapes.replace(/%B0/gi, '°');
        }
    });

/** Twice, because links that pass through mail and chat get encoded again. */
export const decodePercents = text => cleanNumberText(decodeOnce(decodeOnce(text)));

const withoutClosingMarks = address => {
    let end = address.length;
    while (end > 0 && CLOSING_MARKS.includes(address[end - 1])) {
        end -= 1;
    }
    return address.slice(0, end);
};

const splitOnce = (text, mark) => {
    const index = text.indexOf(mark);
    return index < 0 ? [text, ''] : [text.slice(0, index), text.slice(index + 1)];
};

// React Native's URL class is incomplete, and no URL class takes apart geo: links.
const takeApart = address => {
    const [beforeHash, hash] = splitOnce(
        address
            .replace(/&amp;|\\u0026/g, '&')
            .replace(/^(google\.\w+):/i, '$1/?')
            .replace(/^geo: ?/i, 'geo/')
            .replace(/^https?:\/\//i, '')
            .replace(/^(\w+):\/\//, '$1/'),
        '#'
    );
    const [location, query] = splitOnce(beforeHash, '?');
    const [host, path] = splitOnce(location, '/');
    const parameters = `${query}&${hash}`
        .split(/[&?]/)
        .map(parameter => splitOnce(parameter, '=').map(decodePercents));
    return {
        host: host.toLowerCase().replace(/^www\./, ''),
        path: decodePercents(path),
        segments: path.split('/').map(decodePercents),
        hash: decodePercents(hash),
        values: (...names) =>
            parameters
                .filter(([name, value]) => value && names.includes(name.toLowerCase()))
                .map(([, value]) => value)
    };
};

const findInLink = (address, depth = 0) => {
    if (/…|\d\.\.\.$/.test(address)) {
        return [refuse('cut_link')];
    }
    const link = takeApart(withoutClosingMarks(address));
    // Consent pages and mail scanners carry the real link as a parameter.
    const wrapped = link
        .values('continue', 'url', 'link', 'q', 'u')
        .find(value => /^http/.test(value));
    if (wrapped && depth < MOST_WRAPPERS) {
        return findInLink(wrapped, depth + 1);
    }
    const findings = findOnSite(link);
    return findings.length > 0
        ? findings.map(finding => ({...finding, slack: ROUNDING_DEGREES, isLink: true}))
        : [refuse('no_point_in_link')];
};

/** The findings of every link in the text, and the text that is left around them. */
export const findInLinks = encodedText => {
    const isEncodedWhole =
        /\b(?:https?|geo)%(?:25)?3A/i.test(encodedText) && !encodedText.includes('://');
    const text = isEncodedWhole ? decodePercents(encodedText) : encodedText;
    const findings = [];
    const rest = text.replace(/\\\//g, '/').replace(LINK, address => {
        findings.push(...findInLink(address));
        return ' link ';
    });
    return {findings, rest};
};
