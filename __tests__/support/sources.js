import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parseSync, traverse} from '@babel/core';

export const fromRoot = (...parts) => path.join(__dirname, '../..', ...parts);

export const readText = file => readFileSync(fromRoot(file), 'utf8');

/** The files under `folder` whose names end in `ending`, as paths from the project's root. */
export const filesUnder = (folder, ending) =>
    readdirSync(fromRoot(folder), {recursive: true})
        .filter(file => file.endsWith(ending))
        .map(file => path.join(folder, file));

const APP_FOLDERS = ['routes', 'screens', 'services', 'store', 'reducers', 'utils', 'assets'];

export const APP_FILES = [
    'index.js',
    'App.js',
    ...APP_FOLDERS.flatMap(folder => filesUnder(folder, '.js'))
];

/** Walks the syntax tree of each of the app's files with a Babel `visitor`. */
export const visitAppCode = visitor =>
    APP_FILES.forEach(file =>
        traverse(
            parseSync(readText(file), {configFile: false, parserOpts: {plugins: ['jsx']}}),
            visitor
        )
    );
