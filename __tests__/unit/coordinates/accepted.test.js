import {readCoordinate, readCoordinates} from '../../../utils/coordinates';
// Model-labelled, like the cases below. An expected value of null means a refusal.
import samples from '../../fixtures/coordinates.json';

const read = text => {
    const {point, error} = readCoordinates(text);
    return point ? [point.latitude, point.longitude] : error.code;
};

const reads = (expected, texts) =>
    test.each(texts)('%j', text => expect(read(text)).toEqual(expected));

const PARIS = [48.8584, 2.2945];
const SANTIAGO = [-33.4372, -70.6506];

test.each(samples)('field report: reads "$name" right', ({input, expected}) => {
    expect(read(input)).toEqual(expected ?? expect.any(String));
});

describe('separators, wrapping and digits', () => {
    reads(PARIS, [
        '48.8584;2.2945',
        '48.8584\t2.2945\r\n',
        '48.8584\n2.2945',
        '48.8584 / 2.2945',
        '48.8584 | 2.2945',
        '48.8584 and 2.2945',
        '48,8584;2,2945',
        '48,8584,2,2945',
        '48.8584, 2,2945',
        '"48.8584","2.2945"',
        '"48,8584","2,2945"',
        '“48.8584, 2.2945”',
        "('48.8584', '2.2945')",
        '48.8584, 2.2945.',
        '@48.8584,2.2945',
        '48.8584°, 2.2945°',
        '48.8584, 2.2945, 35',
        '４８．８５８４，２．２９４５',
        '48.8584、2.2945。',
        '۴۸٫۸۵۸۴، ۲٫۲۹۴۵',
        '48.8584%2C%202.2945',
        '4.88584E+01\t2.2945E+00',
        '+48.8584+002.2945+035.000/'
    ]);
    reads(SANTIAGO, ['–33.4372 –70.6506', '-33,4372,-70,6506', '-33.4372, - 70.6506']);
    reads([0.5, -0.25], ['.5, -.25', '0,5 -0,25']);
    reads([48, -2], ['48,-2', '48 -2', '48° -2°', '48N 2W']);
    reads([1.5, 103.8], ['[1.5, 103.8]', 'Coordinates: 1.5, 103.8', '📍 1.5, 103.8']);
});

describe('compass points, minutes and seconds', () => {
    reads(SANTIAGO, [
        'S33.4372 W70.6506',
        '33.4372s,70.6506w',
        'W 70.6506, S 33.4372',
        '33.4372 South, 70.6506 West',
        '33,4372° Sur 70,6506° Oeste',
        '-33.4372° S, -70.6506° W',
        '33.4372S - 70.6506W',
        '33.4372,S,70.6506,W',
        'South latitude 33.4372 West longitude 70.6506',
        '33.4372 south latitude, 70.6506 west longitude',
        'minus 33.4372, minus 70.6506',
        '{{Coord|33|26|13.92|S|70|39|2.16|W|display=title}}',
        '33°26.232′S 70°39.036′W',
        'S 33 26.232 W 070 39.036',
        "-33°26.232', -70°39.036'",
        '-33 26 13.92, -70 39 2.16',
        '-33:26.232, -70:39.036',
        '33º 26’ 13,92” S 70º 39’ 2,16” W',
        "33°26'13.92''S 70°39'02.16''W",
        '33 26 13.92 S 70 39 2.16 W',
        '33:26:13.92S 70:39:02.16W',
        '33-26-13.92S 070-39-02.16W',
        '33d26m13.92s S 70d39m2.16s W',
        '33 deg 26\' 13.92" S, 70 deg 39\' 2.16" W',
        '332613.92S 0703902.16W',
        '南緯33度26分13.92秒 西経70度39分2.16秒',
        '33°26′13.92″ ю. ш. 70°39′02.16″ з. д.',
        '"33°26\'13.92""S","70°39\'02.16""W"',
        '33°26′14″S 70°39′02″W\ufeff / \ufeff33.4372°S 70.6506°W\ufeff / -33.4372; -70.6506'
    ]);
});

describe('labels, data formats and what programs print', () => {
    reads(PARIS, [
        'Latitude: 48.8584\nLongitude: 2.2945',
        'Longitude\n2.2945\nLatitude\n48.8584',
        '2.2945 lon, 48.8584 lat',
        'lat1=48,8584 lon1=2,2945',
        'Breite: 48,8584 Länge: 2,2945',
        '经度：2.2945 纬度：48.8584',
        'lon/lat: 2.2945, 48.8584',
        'lat/lng: (48.8584,2.2945)',
        'Point.fromLngLat(2.2945, 48.8584)',
        'LatLng(48.8584f, 2.2945f)',
        'ST_MakePoint(2.2945, 48.8584)',
        '{"x": 2.2945, "y": 48.8584}',
        '{"longitude":"2.2945","latitude":"48.8584","accuracy":5}',
        '{latitude: 48.8584, longitude: 2.2945, latitudeDelta: 0.0922, longitudeDelta: 0.0421}',
        '{"latitudeE7": 488584000, "longitudeE7": 22945000}',
        '<wpt lon="2.2945" lat="48.8584"><ele>35.0</ele></wpt>',
        '<Point><coordinates>2.2945,48.8584,0</coordinates></Point>',
        'SRID=4326;POINT Z (2.2945 48.8584 35)',
        '{"type":"Feature","geometry":{"coordinates":[\n  2.2945,\n  48.8584\n],"type":"Point"}}',
        '{"bbox":[2.2933,48.8574,2.2956,48.8590],"geometry":{"type":"Point","coordinates":[2.2945,48.8584]}}',
        'adb emu geo fix 2.2945 48.8584 35',
        '01-06 10:15:02.123  812  812 D Gps: Location[gps 48.858400,2.294500 hAcc=5.0 mock]',
        'Location[fused 48,858400,2,294500 hAcc=20 et=+1h2m]',
        '<+48.85840000,+2.29450000> +/- 5.00m',
        '$GPGGA,123519,4851.504,N,00217.670,E,1,08,0.9,35.4,M,46.9,M,,*47',
        'Export of sites\n\nlongitude,name,latitude\n2.2945,Tower,48.8584',
        '7,Tower,48.8584,2.2945',
        'name,lon,alt,lat\n"Tower, top",2.2945,330.125,48.8584',
        'Name;Breite;Länge\r\nTurm;48,8584;2,2945',
        "Let's meet at 48.8584, 2.2945 at 10:30!",
        'Eiffel Tower - 48.8584, 2.2945'
    ]);
    reads([48.8584375, 2.2944375], ['8fw4v75v+9q', 'Code: 8FW4V75V+9Q.']);
    reads([-28.7999375, -153.6415625], ['53386925+29']);
});

describe('links', () => {
    const google = 'https://www.google.com/maps';
    reads(PARIS, [
        'GEO:48.8584,2.2945;crs=WGS84?z=17',
        'geo:48.8584, 2.2945',
        'geo:1,1?q=48.8584%2C2.2945(Gate 3)',
        'google.navigation:q=48.8584,2.2945&mode=w',
        'adb shell am start -d "geo:48.8584,2.2945"',
        'maps.google.com/?q=48.8584,+2.2945&ll=48.9,2.1',
        'https://maps.google.co.uk/maps?q=loc:48.8584+2.2945',
        'https://maps.google.com/?q=48.8584, 2.2945',
        `${google}/search/?api=1&amp;query=48.8584%252C2.2945`,
        `${google}/search/48.8584,+2.2945/@48.9,2.1,12z`,
        `${google}/place/48%C2%B051'30.24%22N+2%C2%B017'40.2%22E/@48.9,2.1,12z`,
        `${google}/place/B/@48.9,2.1,12z/data=!4m10!1m4!3m3!8m2!3d48.1!4d2.1!3m4!1sB!8m2!3d48.8584!4d2.2945`,
        `${google}/dir/?api=1&destination=48.8584,2.2945`,
        `${google}/dir//48.8584,2.2945/@48.9,2.1,12z`,
        `https://consent.google.com/m?continue=${encodeURIComponent(`${google}?q=48.8584,2.2945`)}`,
        encodeURIComponent(`${google}/@48.8584,2.2945,17z`),
        `Look (${google}?q=48.8584,2.2945).`,
        `[Tower](${google}?q=48.8584,2.2945)`,
        'Dropped pin\n48.8584, 2.2945\nhttps://maps.app.goo.gl/AbCdEf123',
        '48°51\'30.2"N 2°17\'40.2"E https://maps.apple.com/?ll=48.8584,2.2945',
        'https://maps.apple.com/place?coordinate=48.8584%2C2.2945&name=Tower',
        'https://www.openstreetmap.org/search?query=48.8584%2C%202.2945#map=5/48.9/2.1',
        'https://www.bing.com/maps?cp=48.9~2.1&sp=point.48.8584_2.2945_Tower',
        'https://waze.com/ul?ll=48.8584%2C2.2945&navigate=yes',
        'https://yandex.com/maps/?ll=2.1%2C48.9&pt=2.2945,48.8584&z=12',
        'https://geohack.toolforge.org/geohack.php?params=48_51_30.24_N_2_17_40.2_E_type:landmark',
        'https://example.org/map?lng=2.2945&lat=48.8584'
    ]);
    reads([48, 2], ['geo:48,2', `${google}?q=48,2`]);
    reads([48.8584375, 2.2944375], ['https://plus.codes/8FW4V75V+9Q', `${google}?q=8FW4V75V%2B9Q`]);

    test("field report: a link's pin wins over its viewport, and a mere viewport says so", () => {
        const viewport = `${google}/place/Tower/@48.86,2.28,15z`;
        expect(readCoordinates(`${viewport}/data=!8m2!3d48.8584!4d2.2945`)).toEqual({
            point: {latitude: 48.8584, longitude: 2.2945}
        });
        expect(readCoordinates(viewport)).toEqual({
            point: {latitude: 48.86, longitude: 2.28},
            isMapCentre: true
        });
    });
});

describe('a field of its own', () => {
    test.each([
        '-33.4372',
        '−33,4372',
        ' 33.4372° S ',
        "S 33° 26.232'",
        '-٣٣٫٤٣٧٢',
        '-33.43720004'
    ])('fault 30: reads the latitude %j', text =>
        expect(readCoordinate(text, 'latitude')).toEqual({degrees: -33.4372})
    );

    test.each(['', 'abc', '95', '-90.0000001', '33.4 E', '1.2.3', '48 2', '4 8', '12px', '48-2'])(
        'refuses the latitude %j',
        text =>
            expect(readCoordinate(text, 'latitude').error.message).toBe(
                'Latitude must be between −90 and 90'
            )
    );

    test('takes a longitude up to 180', () => {
        expect(readCoordinate('180 W', 'longitude')).toEqual({degrees: -180});
        expect(readCoordinate('180.1', 'longitude').error.message).toBe(
            'Longitude must be between −180 and 180'
        );
    });
});
