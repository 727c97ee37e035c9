import {OpenLocationCode} from 'open-location-code';
import {findPairs} from './pairs';
import {refuse} from './refusals';
import {labelKindOf} from './tokens';

const NUMBER = '([+-]?(?:\\d{1,12}(?:\\.\\d{0,20})?|\\.\\d{1,20})(?:e[+-]?\\d{1,3})?)';
const GAP = '\\s{0,80}';

// WKT, GeoJSON and KML all put the longitude first.
const GEOMETRY_POINTS = [
    `\\bPOINT${GAP}(?:(?:ZM?|M)${GAP})?\\(${GAP}${NUMBER}\\s{1,80}${NUMBER}[-+\\d.\\s]{0,80}\\)`,
    `<coordinates>${GAP}${NUMBER},${GAP}${NUMBER}(?:,[-\\d.]{1,30})?${GAP}<`
].map(source => new RegExp(source, 'gi'));
const GEOJSON_POSITION = new RegExp(
    `coordinates\\\\?["']?${GAP}[:=]${GAP}[[(]${GAP}${NUMBER}${GAP},${GAP}${NUMBER}${GAP}[,\\])]`,
    'gi'
);
const GEOJSON_POINT = /type\\?["']?\s{0,80}[:=]\s{0,80}\\?["']?Point\b/i;
const LINE_OR_AREA =
    /\b(?:LineString|Polygon|Multi(?:Point|LineString|Polygon))(?:\\?["'>]| ?(?:ZM? ?)?\()/i;

const OTHER_DATUM =
    /\b(?:gcj-?02|bd-?09|nad ?27|osgb ?36|ed ?50)\b|\b(?:srid|epsg|wkid)["=: ]{1,3}(?!4326\b)\d/i;
const UTM_OR_MGRS =
    /^(?:UTM:? )?\d\d? ?[C-X] ?(?:(?:E ?)?\d{6}(?:\.\d+)? ?(?:m ?)?E?,? (?:N ?)?\d{6,7}|[A-Z]{2} ?\d{3,5} ?\d{3,5}$)/;

const PLUS_CODE = /(?:^|[^\w+])([2-9CFGHJMPQRVWX0]{4,8}\+[2-9CFGHJMPQRVWX]{0,7})(?![\w+])/gi;
const plusCodes = new OpenLocationCode();
const plusCodesIn = text => [...text.matchAll(PLUS_CODE)].map(match => match[1]);

const findPlusCodes = text =>
    plusCodesIn(text)
        .filter(code => plusCodes.isFull(code))
        .map(code => plusCodes.decode(code))
        .map(area => ({
            latitude: area.latitudeCenter,
            longitude: area.longitudeCenter,
            slack: area.longitudeHi - area.longitudeCenter
        }));

const findGeometry = text => {
    if (LINE_OR_AREA.test(text)) {
        return [refuse('several_points')];
    }
    return [...GEOMETRY_POINTS, ...(GEOJSON_POINT.test(text) ? [GEOJSON_POSITION] : [])]
        .flatMap(pattern => [...text.matchAll(pattern)])
        .map(([, east, north]) => ({latitude: Number(north), longitude: Number(east), slack: 0}));
};

const splitCells = (line, delimiter) =>
    line
        .split('"')
        .map((part, index) => (index % 2 ? part : part.split(delimiter).join('\n')))
        .join('')
        .split('\n');

const columnKindOf = heading =>
    ({x: 'O', y: 'A'})[heading.trim().toLowerCase()] ??
    heading
        .split(/[^A-Za-zÀ-ÿ]+/)
        .map(labelKindOf)
        .find(kind => kind === 'A' || kind === 'O');

/** Rows of a CSV file or a spreadsheet, under a header that names the two columns. */
const findTableRows = text => {
    const [header, ...rows] = text.split(/[\r\n]+/);
    const delimiter = ['\t', ';', '|', ','].find(mark => header.includes(mark));
    if (!delimiter || /\d[.,]\d/.test(header)) {
        return [];
    }
    const kinds = splitCells(header, delimiter).map(columnKindOf);
    const [north, east] = ['A', 'O'].map(kind => kinds.indexOf(kind));
    if (north < 0 || east < 0) {
        return [];
    }
    if (north !== kinds.lastIndexOf('A') || east !== kinds.lastIndexOf('O')) {
        return [refuse('several_points')];
    }
    return rows
        .map(row => (row.includes('°') ? row.split(delimiter) : splitCells(row, delimiter)))
        .filter(cells => cells.length === kinds.length)
        .flatMap(cells => findPairs(`lat ${cells[north]}; lon ${cells[east]}`));
};

const findInDegrees = text => {
    for (const find of [findGeometry, findTableRows]) {
        const findings = find(text);
        if (findings.length > 0) {
            return findings;
        }
    }
    return [...findPairs(text), ...findPlusCodes(text)];
};

/** Every point in text that holds no link. */
export const findInText = text => {
    const findings = findInDegrees(text);
    const isOtherSystem = UTM_OR_MGRS.test(text) || (findings.length > 0 && OTHER_DATUM.test(text));
    return isOtherSystem ? [refuse('other_system')] : findings;
};

export const hasShortPlusCode = text =>
    plusCodesIn(text).some(code => plusCodes.isShort(code) && !code.endsWith('+'));
