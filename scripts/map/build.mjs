// Remakes everything in assets/map: `npm ci && npm run build` in this folder.
import {copyFile, mkdir, rm, writeFile} from 'node:fs/promises';
import {FONT_LICENCE, makeGlyphRanges} from './glyphs.mjs';
import {makeLand} from './land.mjs';
import {FONT, makeStyle} from './style.mjs';

const output = new URL('../../assets/map/', import.meta.url);
const glyphFolder = new URL(`android/glyphs/${FONT}/`, output);

await rm(output, {recursive: true, force: true});
await mkdir(glyphFolder, {recursive: true});
await writeFile(new URL('style.json', output), JSON.stringify(makeStyle()));
// Kept as one string: MapLibre takes it so, and as arrays it doubles in Hermes bytecode.
await writeFile(new URL('land.json', output), JSON.stringify(JSON.stringify(makeLand())));
await copyFile(FONT_LICENCE, new URL('android/glyphs/NotoSans-LICENSE.txt', output));
for (const {name, data} of await makeGlyphRanges()) {
    await writeFile(new URL(`${name}.pbf`, glyphFolder), data);
}
