import {OpenLocationCode} from 'open-location-code';
import {findPairs} from './pairs';
import {refuse} from './refusals';
import {labelKindOf} from './tokens';

const NUMBER = '([+-]?(?:\\d{1,12}(?:\\.\\d{0,20})?|\\.\\d{1,20})(?:e[+-]?\\d{1,3})?)';
const GAP = '\\s{0,80}';

// WKT, GeoJSON and KML all put the longitude first.
const WKT_POINT = new RegExp(
    `\\bPOINT${GAP}(?:(?:ZM?|M)${GAP})?\\(${GAP}${NUMBER}\\s{1,80}${NUMBER}(?:\\s[-+\\d.\\s]{0,80})?\\)`,
    'gi'
);
const KML_POINT = new RegExp(
    `<coordinates>${GAP}${NUMBER},${GAP}${NUMBER}(?:,[-\\d.]{1,30})?${GAP}<`,
    'gi'
);
const GEOJSON_BOX = /bbox[^\]]{1,300}\]/g;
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

const PLUS_CODE = /(?<![\w+.])[2-9CFGHJMPQRVWX0]{4,8}\+[2-9CFGHJMPQRVWX]{0,7}(?![\w+]|\.\d)/gi;
const plusCodes = new OpenLocationCode();

/** The points of full Plus Codes, and the text that is left around them. */
const findPlusCodes = text => {
    const findings = [];
    const rest = text.replace(PLUS_CODE, code => {
        if (!plusCodes.isFull(code)) {
            return code;
        }
        const {latitudeCenter, longitudeCenter, longitudeHi} = plusCodes.decode(code);
        const slack = longitudeHi - longitudeCenter;
        findings.push({latitude: latitudeCenter, longitude: longitudeCenter, slack});
        return ' code ';
    });
    return {findings, rest};
};

/** The points of WKT, GeoJSON and KML, and the text that is left around them. */
const findGeometry = text => {
    const findings = LINE_OR_AREA.test(text) ? [refuse('several_points')] : [];
    const take = (_, east, north) => {
        findings.push({latitude: Number(north), longitude: Number(east), slack: 0});
        return ' geometry ';
    };
    const rest = GEOJSON_POINT.test(text)
        ? text.replace(GEOJSON_POSITION, take).replace(GEOJSON_BOX, '')
        : text;
    return {findings, rest: rest.replace(WKT_POINT, take).replace(KML_POINT, take)};
};

const MOST_ROWS = 20;
const TITLE_LINES = /^[^\t;|,\d]*\n/;
const HEMISPHERE_CELL = /^ *(?:s|w|south|west) *$/i;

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
    const [header, ...rows] = text.replace(TITLE_LINES, '').split(/[\r\n]+/);
    const delimiter = ['\t', ';', '|', ','].find(mark => header.includes(mark));
    if (!delimiter || rows.length === 0 || /(?:^|[^A-Za-z\d])\d/.test(header)) {
        return [];
    }
    const kinds = splitCells(header, delimiter).map(columnKindOf);
    const [north, east] = ['A', 'O'].map(kind => kinds.indexOf(kind));
    if (north < 0 || east < 0) {
        return [];
    }
    const hasMoreColumns = north !== kinds.lastIndexOf('A') || east !== kinds.lastIndexOf('O');
    if (hasMoreColumns || rows.length > MOST_ROWS) {
        return [refuse('several_points')];
    }
    return rows.flatMap(row => {
        // Quotes beside degrees mark seconds, not the ends of a cell.
        const cells = row.includes('°') ? row.split(delimiter) : splitCells(row, delimiter);
        if (cells.some(cell => HEMISPHERE_CELL.test(cell))) {
            return [refuse('one_letter')];
        }
        const fitsHeader = cells.length === kinds.length;
        const findings = fitsHeader ? findPairs(`lat ${cells[north]}; lon ${cells[east]}`) : [];
        return findings.length > 0 ? findings : findPairs(`${header}\n${row}`);
    });
};

const findInDegrees = text => {
    const geometry = findGeometry(text);
    const {findings: codes, rest} = findPlusCodes(geometry.rest);
    const rows = findTableRows(rest);
    return [...geometry.findings, ...codes, ...(rows.length > 0 ? rows : findPairs(rest))];
};

/** Every point in text that holds no link. */
export const findInText = text => {
    const findings = findInDegrees(text);
    const isOtherSystem = UTM_OR_MGRS.test(text) || (findings.length > 0 && OTHER_DATUM.test(text));
    return isOtherSystem ? [refuse('other_system')] : findings;
};

export const hasShortPlusCode = text =>
    (text.match(PLUS_CODE) ?? []).some(code => plusCodes.isShort(code) && !code.endsWith('+'));
