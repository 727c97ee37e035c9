// Starts the preview and drives it in Chromium, for the tests, benchmarks and screenshots.
const {spawn} = require('node:child_process');
const {once} = require('node:events');
const path = require('node:path');
const {chromium} = require('playwright-core');
const {findChromium} = require('../scripts/tools');

const PHONE = {width: 390, height: 844};

/** Runs `npm run preview` on a free port. Resolves to `{url, stop}`. */
const startPreview = async (...args) => {
    const server = spawn(
        process.execPath,
        [path.join(__dirname, 'serve.mjs'), '--port', '0', ...args],
        {
            env: {...process.env, NODE_ENV: 'production'},
            stdio: ['ignore', 'pipe', 'inherit']
        }
    );
    const url = await new Promise((resolve, reject) => {
        server.on('exit', () => reject(new Error('The preview did not start.')));
        server.stdout.on(
            'data',
            text => /ready at /.test(text) && resolve(/http\S+/.exec(text)[0])
        );
    });
    return {url, stop: () => server.kill() && once(server, 'exit')};
};

// No host name resolves, so neither a page, a worker nor Chromium itself can leave this machine.
const launchBrowser = () =>
    chromium.launch({
        executablePath: findChromium(),
        args: [
            '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
            '--no-proxy-server'
        ]
    });

const isLoopback = url => ['127.0.0.1', 'localhost'].includes(new URL(url).hostname);

const button = (page, name) => page.getByRole('button', {name, exact: true});

const finishGuide = async page => {
    await page.getByRole('checkbox', {name: 'I understand'}).click();
    await button(page, 'Continue').click();
    await page.getByTestId('target-coordinates').waitFor();
};

/**
 * Opens the app with empty storage and, unless `firstRun`, goes through the Setup guide.
 * `page.blocked` lists the requests that tried to leave this machine, `page.errors` what was thrown.
 */
const openApp = async (browser, url, {firstRun, fontScale, beforeLoad, ...options} = {}) => {
    const context = await browser.newContext({viewport: PHONE, ...options});
    const page = Object.assign(await context.newPage(), {blocked: [], errors: []});
    page.setDefaultTimeout(15000);
    page.on('pageerror', error => page.errors.push(error.message));
    await context.route(
        address => !isLoopback(address),
        route => {
            page.blocked.push(route.request().url());
            return route.abort();
        }
    );
    await beforeLoad?.(page);
    await page.goto(fontScale ? `${url}?fontScale=${fontScale}` : url);
    if (!firstRun) {
        await finishGuide(page);
    }
    return page;
};

const setTarget = async (page, text) => {
    await button(page, 'Edit coordinates').click();
    await page.getByTestId('paste-field').fill(text);
    await button(page, 'Set target').click();
    await page.getByTestId('paste-field').waitFor({state: 'detached'});
};

module.exports = {startPreview, launchBrowser, openApp, button, finishGuide, setTarget};
