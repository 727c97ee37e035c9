import {
    button,
    eventually,
    expectText,
    expectVisible,
    seriousViolations,
    setTarget
} from '../../support/browser';
import {
    chooseMove,
    expectCentre,
    expectDrawn,
    mapAtRest,
    mapCentre,
    mapZoom,
    markerParts,
    near,
    onScreen,
    pan,
    shownTarget,
    withTiledPreview
} from '../../support/tileMap';

const open = withTiledPreview();
const TOWER = [2.2945, 48.8584];
const REAL_POSITION = [7.4215, 43.7347];

const openAtTower = async options => {
    const page = await open(options);
    await setTarget(page, '48.8584, 2.2945');
    await expectCentre(page, TOWER);
    return page;
};

const expectTarget = (page, lngLat) =>
    eventually(async () => expect(await shownTarget(page)).toEqual(near(lngLat)));

const under = (page, x, y) =>
    page.evaluate(point => window.previewMap.unproject(point).toArray(), [x, y]);

test('a tap sets the target there, on the marker too, and leaves the map still', async () => {
    const page = await openAtTower();
    const {x, y} = await onScreen(page, TOWER);
    const tapped = await under(page, x + 5, y - 5);
    await page.mouse.click(x + 5, y - 5);
    await expectTarget(page, tapped);
    expect((await markerParts(page)).target).toEqual(near(tapped));
    await expectDrawn(page, 'marker');
    expect(await mapCentre(page)).toEqual(near(TOWER));
});

test('a tap on a wrapped copy of the world gives a longitude within ±180', async () => {
    const page = await open();
    await page.evaluate(() => {
        window.previewMap.jumpTo({center: [179, 0], zoom: 3});
    });
    const [longitude, latitude] = await under(page, 300, 250);
    expect(longitude).toBeGreaterThan(180);
    await page.mouse.click(300, 250);
    await expectTarget(page, [longitude - 360, latitude]);
});

test('a long press on the marker opens Save bookmark and keeps the target', async () => {
    const page = await openAtTower();
    const {x, y} = await onScreen(page, TOWER);
    await page.mouse.move(x + 4, y);
    await page.mouse.down();
    await expectVisible(page.getByTestId('bookmark-label-field'));
    await page.mouse.up();
    const [longitude] = await under(page, x + 4, y);
    await expectVisible(page.getByText(new RegExp(`, ${longitude.toFixed(6)}$`)));
    expect(await shownTarget(page)).toEqual(TOWER);
});

test('the map opens on the last target', async () => {
    const page = await openAtTower();
    await page.reload();
    await expectCentre(page, TOWER);
    expect(await mapZoom(page)).toBe(15);
});

test('choosing the same target again brings the map back to it', async () => {
    const page = await openAtTower();
    await pan(page);
    await eventually(async () => expect(await mapCentre(page)).not.toEqual(near(TOWER)));
    await setTarget(page, '48.8584, 2.2945');
    await expectCentre(page, TOWER);
});

test.each([
    [360, 640],
    [640, 360]
])('at %ix%i nothing covers a centred marker, its arrow or the credit', async (width, height) => {
    const page = await openAtTower({viewport: {width, height}});
    await chooseMove(page);
    await eventually(async () => {
        await mapAtRest(page);
        const {x, y} = await onScreen(page, TOWER);
        const topmost = await page.evaluate(
            points =>
                points
                    .map(point => document.elementFromPoint(...point))
                    .map(element => element.getAttribute('aria-label')),
            [
                [x, y],
                [x, y + 70],
                [x, y - 56]
            ]
        );
        expect(topmost).toEqual(['Map', 'Map', 'Heading arrow']);
    });
    await page.getByRole('link', {name: '© OpenStreetMap'}).click({trial: true});
    expect(await seriousViolations(page)).toEqual([]);
});

test('the crosshair control makes the point under the crosshair the target', async () => {
    const page = await openAtTower();
    await pan(page);
    await mapAtRest(page);
    const {x, y, width, height} = await page.getByTestId('crosshair').boundingBox();
    await button(page, 'Set target at crosshair').click();
    await eventually(async () => {
        const place = await onScreen(page, await shownTarget(page));
        expect([place.x, place.y]).toEqual(near([x + width / 2, y + height / 2], 0));
    });
});

test('quick presses on the zoom buttons all count', async () => {
    const page = await openAtTower();
    await button(page, 'Zoom in').click({clickCount: 3});
    await eventually(async () => expect(await mapZoom(page)).toBe(18));
    await button(page, 'Zoom out').click();
    await eventually(async () => expect(await mapZoom(page)).toBe(17));
    expect(await mapCentre(page)).toEqual(near(TOWER));
});

test('My position centres on the phone and leaves the target alone', async () => {
    const page = await openAtTower();
    await button(page, 'My position').click();
    await expectCentre(page, REAL_POSITION);
    await expectText(page.getByTestId('target-coordinates'), '48.858400, 2.294500');
});

test.each([
    [{locationOn: false}, 'Turn on Location to see your position.'],
    [{locationPermission: 'blocked'}, 'Allow location access to see your position.']
])('My position says why it cannot work with %j', async (switches, reason) => {
    const page = await open();
    await page.evaluate(values => window.phone.set(values), switches);
    await button(page, 'My position').click();
    await expectVisible(page.getByText(reason));
});
