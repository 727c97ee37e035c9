const {existsSync} = require('node:fs');
const path = require('node:path');

const findOnPath = (...names) =>
    names
        .flatMap(name =>
            process.env.PATH.split(path.delimiter).map(folder => path.join(folder, name))
        )
        .find(file => existsSync(file));

const findChromium = () => findOnPath('chromium', 'chromium-browser', 'google-chrome');

module.exports = {findOnPath, findChromium};
