import {version} from '../../../package.json';
import {
    button,
    eventually,
    expectGone,
    expectVisible,
    seriousViolations,
    setTarget
} from '../../support/browser';
import {chooseMove, expectCentre, expectDrawn, pan, withTiledPreview} from '../../support/tileMap';

const open = withTiledPreview();
const notice = page => page.getByText('Map unavailable offline');

const expectRecovery = async page => {
    await expectGone(notice(page));
    await expectDrawn(page, 'water-ocean');
    await expectDrawn(page, 'offline-land', false);
};

test('offline, the map keeps its tiles and its marker, and recovers by itself', async () => {
    const page = await open();
    await expectDrawn(page, 'water-ocean');
    await page.evaluate(() => window.phone.set({online: false}));
    await expectVisible(notice(page));
    await expectDrawn(page, 'water-ocean');
    await expectDrawn(page, 'offline-land');
    expect(await seriousViolations(page)).toEqual([]);

    page.tiles.paths.length = 0;
    await setTarget(page, '-33.8568, 151.2153');
    await expectCentre(page, [151.2153, -33.8568]);
    await expectDrawn(page, 'marker');
    expect(page.tiles.paths).toEqual([]);

    await page.evaluate(() => window.phone.set({online: true}));
    await expectRecovery(page);
    await expectDrawn(page, 'marker');
});

test.each([
    ['field report: tiles answer 403', 403],
    ['tiles answer 429', 429],
    ['tiles answer 503', 503]
])('%s: the notice shows, taps work, and it clears when they return', async (_, status) => {
    const page = await open({status});
    await expectVisible(notice(page));
    await expectDrawn(page, 'offline-land');
    await page.mouse.click(120, 300);
    await expectDrawn(page, 'marker');

    page.tiles.status = 200;
    await expectRecovery(page);
    await expectDrawn(page, 'marker');
});

test.each([404, 204])('a tile that is absent (%i) is no outage', async status => {
    const page = await open({status});
    await eventually(() => expect(page.tiles.paths).not.toEqual([]));
    await page.waitForFunction(() => window.previewMap.loaded());
    expect(await notice(page).count()).toBe(0);
});

test('field report: the User-Agent names the app, and only tiles are fetched', async () => {
    const urls = [];
    const page = await open({
        beforeLoad: newPage => newPage.context().on('request', request => urls.push(request.url()))
    });
    await expectDrawn(page, 'water-ocean');
    await setTarget(page, '48.8584, 2.2945');
    await expectCentre(page, [2.2945, 48.8584]);
    await chooseMove(page);
    await pan(page);
    await button(page, 'Zoom out').click({clickCount: 3});
    await eventually(() =>
        expect(urls).toContainEqual(
            expect.stringMatching(/android-assets\/glyphs\/.+\/0-255\.pbf$/)
        )
    );

    const elsewhere = urls.filter(url => !url.includes(process.env.PREVIEW_URL));
    expect(elsewhere).not.toEqual([]);
    expect(elsewhere.filter(url => !url.startsWith(page.tiles.origin))).toEqual([]);
    expect(page.tiles.paths.filter(path => !/^\/(\d|1[0-4])\/\d+\/\d+\.pbf$/.test(path))).toEqual(
        []
    );
    expect(await page.evaluate(() => window.previewTileHeaders)).toEqual({
        'User-Agent': `MockLocationTesting/${version} (Android)`
    });
});

test("the credit opens OpenStreetMap's copyright page", async () => {
    const page = await open();
    await page.evaluate(() => {
        window.open = url => {
            window.openedUrl = url;
        };
    });
    await page.getByRole('link', {name: '© OpenStreetMap'}).click();
    expect(await page.evaluate(() => window.openedUrl)).toBe(
        'https://www.openstreetmap.org/copyright'
    );
});
