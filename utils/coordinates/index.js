import {cleanNumberText, readNumber} from '../number';
import {isPoint, roundDegrees} from '../point';
import {findInText, hasShortPlusCode} from './formats';
import {decodePercents, findInLinks} from './links';
import {explainNoPair, findSingleAngle} from './pairs';
import {refuse} from './refusals';

const MAX_CHARACTERS = 4000;
const LIMITS = {latitude: 90, longitude: 180};

// A link that says nothing does not spoil the coordinates that were shared beside it.
const SILENT_LINKS = ['short_link', 'no_point_in_link', 'cut_link'];

const agree = (a, b) =>
    Math.max(Math.abs(a.latitude - b.latitude), Math.abs(a.longitude - b.longitude)) <=
    Math.max(a.slack, b.slack) + 1e-9;

const toAnswer = ({latitude: north, longitude: east, orderUnknown, isMapCentre}) => {
    const point = {latitude: roundDegrees(north), longitude: roundDegrees(east)};
    const swapped = {latitude: point.longitude, longitude: point.latitude};
    if (!isPoint(point)) {
        const axis = Math.abs(point.latitude) <= LIMITS.latitude ? 'longitude' : 'latitude';
        return {...refuse(`${axis}_range`), ...(isPoint(swapped) && {swapped})};
    }
    if (orderUnknown && isPoint(swapped) && north !== east) {
        return {...refuse('unclear_order'), choices: [point, swapped]};
    }
    return isMapCentre ? {point, isMapCentre} : {point};
};

/** One point, if all that was found is that point in one spelling or several. */
const settle = findings => {
    const refusal = findings.find(finding => finding.error);
    if (refusal) {
        return {error: refusal.error};
    }
    const best =
        findings.find(finding => finding.isLink) ??
        findings.reduce((finest, finding) => (finding.slack < finest.slack ? finding : finest));
    return findings.every(finding => finding === best || agree(finding, best))
        ? toAnswer(best)
        : refuse('several_points');
};

/**
 * Reads typed or pasted text, and never guesses. Gives `{point}`, with `isMapCentre` for a link
 * that has no pin, or `{error: {code, message}}`. An error comes with `swapped` when only the other
 * order is valid, and with `choices` when the text does not say which order it is in.
 */
export const readCoordinates = rawText => {
    if (rawText.length > MAX_CHARACTERS) {
        return refuse('too_long');
    }
    const text = cleanNumberText(rawText).trim();
    if (text === '') {
        return refuse('empty');
    }
    const links = findInLinks(text);
    const rest = decodePercents(links.rest);
    const silentLinks = links.findings.filter(({error}) => SILENT_LINKS.includes(error?.code));
    const findings = [
        ...links.findings.filter(({error}) => !SILENT_LINKS.includes(error?.code)),
        ...findInText(rest)
    ];
    if (findings.length > 0) {
        return settle(findings);
    }
    return (
        silentLinks[0] ?? (hasShortPlusCode(rest) ? refuse('short_plus_code') : explainNoPair(rest))
    );
};

/** A field that holds only a 'latitude' or a 'longitude': `{degrees}` or `{error}`. */
export const readCoordinate = (text, axis) => {
    const outOfRange = refuse(`${axis}_range`);
    if (text.length > MAX_CHARACTERS) {
        return outOfRange;
    }
    const number = readNumber(text);
    const angle = number === null ? findSingleAngle(cleanNumberText(text)) : {degrees: number};
    if (!angle || (angle.axis ?? axis) !== axis) {
        return outOfRange;
    }
    if (angle.error) {
        return angle;
    }
    const degrees = roundDegrees(angle.degrees);
    return Math.abs(degrees) <= LIMITS[axis] ? {degrees} : outOfRange;
};
