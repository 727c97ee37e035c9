const {startPreview} = require('../../preview/drive');

module.exports = async () => {
    globalThis.preview = await startPreview();
    process.env.PREVIEW_URL = globalThis.preview.url;
};
