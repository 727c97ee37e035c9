import {readFile} from 'node:fs/promises';
import {promisify} from 'node:util';
import fontnik from 'fontnik';

const fontPackage = new URL('node_modules/@expo-google-fonts/noto-sans/', import.meta.url);

export const FONT_LICENCE = new URL('LICENSE_FONT', fontPackage);

/** All 256 ranges, the empty ones too: on Android one missing range blanks a whole tile. */
export const makeGlyphRanges = async () => {
    const font = await readFile(new URL('400Regular/NotoSans_400Regular.ttf', fontPackage));
    return Promise.all(
        Array.from({length: 256}, async (_, index) => {
            const start = index * 256;
            const end = start + 255;
            const data = await promisify(fontnik.range)({font, start, end});
            return {name: `${start}-${end}`, data};
        })
    );
};
