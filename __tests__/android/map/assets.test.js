import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import land from '../../../assets/map/land.json';
import style from '../../../assets/map/style.json';

const ASSETS = path.join(__dirname, '../../../assets/map/android');
const fonts = new Set(
    style.layers.filter(({type}) => type === 'symbol').flatMap(({layout}) => layout['text-font'])
);

test('the style names no host, no sprite and one font', () => {
    expect(JSON.stringify(style).match(/\w+:\/\/[^"]*/g)).toEqual([
        'asset://glyphs/{fontstack}/{range}.pbf'
    ]);
    expect(JSON.stringify(style)).not.toMatch(/sprite|icon-image|-pattern/);
    expect([...fonts]).toEqual(['noto_sans_regular']);
});

test('all 256 glyph ranges are packaged, since a missing one blanks whole tiles', () => {
    const ranges = Array.from(
        {length: 256},
        (_, index) => `${index * 256}-${index * 256 + 255}.pbf`
    );
    const folder = path.join(ASSETS, 'glyphs', ...fonts);
    expect(readdirSync(folder).sort()).toEqual(ranges.sort());
    expect(statSync(path.join(folder, '0-255.pbf')).size).toBeGreaterThan(50000);
});

test('no coast jumps across the world at 180°', () => {
    const jumps = JSON.parse(land)
        .geometry.coordinates.flat()
        .flatMap(ring =>
            ring.filter(
                ([longitude, latitude], index) =>
                    index > 0 && latitude > -90 && Math.abs(longitude - ring[index - 1][0]) > 180
            )
        );
    expect(jumps).toEqual([]);
});
