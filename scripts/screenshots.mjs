// Remakes the README's pictures. Usage: npm run screenshots -- --tiles DIR, with tiles of Monaco.
import {fileURLToPath} from 'node:url';
import {button, launchBrowser, openApp, setTarget, startPreview} from '../preview/drive.js';

const SETTLE_MS = 2500;
const BOOKMARKS = {Harbour: '43.7352, 7.4216', Casino: '43.7392, 7.4272'};

if (!process.argv.includes('--tiles')) {
    console.error(
        'Usage: npm run screenshots -- --tiles DIR, a z/x/y folder of Shortbread tiles of Monaco'
    );
    process.exit(1);
}

const preview = await startPreview(...process.argv.slice(2));
const browser = await launchBrowser();
try {
    const page = await openApp(browser, preview.url);
    const shoot = async name => {
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({
            path: fileURLToPath(new URL(`../docs/images/${name}.png`, import.meta.url))
        });
    };
    for (const [label, point] of Object.entries(BOOKMARKS)) {
        await setTarget(page, point);
        await button(page, 'Bookmarks').click();
        await button(page, 'Save current target').first().click();
        await page.getByTestId('bookmark-label-field').fill(label);
        await button(page, 'Save').click();
        await page.keyboard.press('Escape');
    }
    await button(page, 'Harbour').click();
    await button(page, 'Move').click();
    await page.getByTestId('bearing-field').fill('350');
    await page.getByTestId('bearing-field').blur();
    await page.waitForTimeout(SETTLE_MS);
    await shoot('target');

    await page.getByTestId('search-field').fill('mon');
    await shoot('search');
    await page.keyboard.press('Escape');

    await button(page, 'Edit coordinates').click();
    await page.getByTestId('paste-field').fill('43°44′06.7″N 7°25′17.8″E');
    await shoot('coordinates');
    await button(page, 'Set target').click();

    await button(page, 'Start').click();
    await button(page, 'Pause').waitFor();
    await page.evaluate(() => window.phone.advance(120000));
    await shoot('session');
} finally {
    await browser.close();
    await preview.stop();
}
