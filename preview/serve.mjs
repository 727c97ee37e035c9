import {existsSync, rmSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {build, createServer, preview} from 'vite';
import {previewConfig, projectRoot} from './vite.config.mjs';

const USAGE = `Usage: npm run preview -- [--port N] [--tiles DIR] [--dev]
  --port N     the port on 127.0.0.1; 5173 by default, 0 for any free one
  --tiles DIR  serve the map from a folder of z/x/y.pbf Shortbread tiles
  --dev        reload on each edit, with React's development checks`;

const readOptions = () => {
    const {values} = parseArgs({
        options: {
            port: {type: 'string', default: '5173'},
            tiles: {type: 'string'},
            dev: {type: 'boolean', default: false},
            help: {type: 'boolean'}
        }
    });
    if (!/^\d+$/.test(values.port) || Number(values.port) > 65535) {
        throw new Error(`--port takes a number from 0 to 65535, not "${values.port}".`);
    }
    // npm runs scripts from the project's root, but a path is meant from where it was typed.
    const tiles = values.tiles && path.resolve(process.env.INIT_CWD ?? '.', values.tiles);
    if (tiles && !existsSync(tiles)) {
        throw new Error(`--tiles names no folder: ${tiles}`);
    }
    return {...values, port: Number(values.port), tiles};
};

const serveSources = options =>
    createServer(previewConfig(options)).then(server => server.listen());

const serveBuild = async options => {
    const outDir = path.join(projectRoot, '.cache', `preview-${process.pid}`);
    process.on('exit', () => rmSync(outDir, {recursive: true, force: true}));
    process.on('SIGINT', () => process.exit());
    const config = previewConfig({...options, outDir});
    await build(config);
    return preview(config);
};

try {
    const options = readOptions();
    if (options.help) {
        console.log(USAGE);
    } else {
        const server = await (options.dev ? serveSources(options) : serveBuild(options));
        console.log(`Preview ready at ${server.resolvedUrls.local[0]}`);
    }
} catch (error) {
    console.error(`${error.message}\n\n${USAGE}`);
    process.exit(1);
}
