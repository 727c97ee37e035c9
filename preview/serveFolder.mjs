import {readFile} from 'node:fs/promises';
import path from 'node:path';

const isGzip = bytes => bytes[0] === 0x1f && bytes[1] === 0x8b;

/** A Vite plugin that serves the files of `folder` under `route`, and 404 for any other name. */
export const serveFolder = (route, folder) => {
    const mount = server => {
        server.middlewares.use(route, async (request, response) => {
            try {
                // Normalising from "/" keeps ".." from climbing out of the folder.
                const name = path.posix.normalize(decodeURIComponent(request.url.split('?')[0]));
                const bytes = await readFile(path.join(folder, name.replaceAll('\\', '')));
                response
                    .writeHead(200, isGzip(bytes) ? {'Content-Encoding': 'gzip'} : {})
                    .end(bytes);
            } catch {
                response.writeHead(404).end();
            }
        });
    };
    return {name: `serve ${route}`, configureServer: mount, configurePreviewServer: mount};
};
