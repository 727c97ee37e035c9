import {button, eventually, expectGone, setTarget} from '../../support/browser';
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
    withTiledPreview
} from '../../support/tileMap';

const open = withTiledPreview();

const openInMove = async ([longitude, latitude], bearing) => {
    const page = await open();
    await setTarget(page, `${latitude}, ${longitude}`);
    await chooseMove(page);
    await page.getByText('Driving', {exact: true}).click();
    await page.getByTestId('bearing-field').fill(String(bearing));
    await expectCentre(page, [longitude, latitude]);
    return page;
};

const start = async page => {
    await button(page, 'Start').click();
    await page.waitForFunction(() => window.phone.fixes().length > 0);
};

/** Lets time pass, then pauses so that the map can catch up. Resolves to the last fix. */
const runFor = (page, ms) =>
    page.evaluate(async time => {
        if (window.phone.notification().actions.includes('Resume')) {
            await window.phone.press('Resume');
        }
        await window.phone.advance(time);
        await window.phone.press('Pause');
        const {longitude, latitude} = window.phone.fixes().at(-1);
        return [longitude, latitude];
    }, ms);

const expectMarkerAt = (page, lngLat) =>
    eventually(async () => expect((await markerParts(page)).position).toEqual(near(lngLat, 7)));

const arrow = page => page.getByRole('slider', {name: 'Heading arrow'});

const expectArrowAt = (page, {x, y}) =>
    eventually(async () => {
        const box = await arrow(page).boundingBox();
        expect([box.x + box.width / 2, box.y + box.height / 2]).toEqual(near([x, y], 0));
    });

test('the arrow follows the bearing field, and the field a drag, which is stored once', async () => {
    const page = await openInMove([2, 48], -90);
    const {x, y} = await onScreen(page, [2, 48]);
    const expectField = text =>
        eventually(async () =>
            expect(await page.getByTestId('bearing-field').inputValue()).toBe(text)
        );
    await expectArrowAt(page, {x: x - 56, y});
    await page.evaluate(() => {
        const {put} = IDBObjectStore.prototype;
        window.storedBearings = [];
        IDBObjectStore.prototype.put = function (value, key) {
            if (key === 'setting.lastBearingDeg') {
                window.storedBearings.push(value);
            }
            return put.call(this, value, key);
        };
    });

    await page.mouse.move(x - 56, y);
    await page.mouse.down();
    await page.mouse.move(x, y + 90, {steps: 8});
    await expectField('180');
    await page.mouse.move(x + 90, y + 90, {steps: 8});
    await page.mouse.up();

    await expectField('135');
    await expectArrowAt(page, {x: x + 56 * Math.SQRT1_2, y: y + 56 * Math.SQRT1_2});
    await eventually(async () =>
        expect(await page.evaluate(() => window.storedBearings)).toEqual(['135'])
    );
    expect(await mapCentre(page)).toEqual(near([2, 48]));
});

test('the arrow stays on the marker when the map is panned', async () => {
    const page = await openInMove([2, 48], 0);
    await pan(page);
    await page.waitForTimeout(100);
    await mapAtRest(page);
    const {x, y} = await onScreen(page, [2, 48]);
    await expectArrowAt(page, {x, y: y - 56});
});

test('the camera follows until a pan, and again after My position', async () => {
    const page = await openInMove([2, 48], 45);
    await start(page);
    await expectGone(arrow(page));
    await button(page, 'Zoom in').click();
    await expectCentre(page, await runFor(page, 10000));
    expect(await mapZoom(page)).toBe(16);

    await pan(page);
    await page.waitForTimeout(100);
    await mapAtRest(page);
    const pannedTo = await mapCentre(page);
    const fix = await runFor(page, 10000);
    await expectMarkerAt(page, fix);
    expect(await mapCentre(page)).toEqual(near(pannedTo));

    await button(page, 'My position').click();
    await expectCentre(page, fix);
    await expectCentre(page, await runFor(page, 10000));
});

test('the trail crosses 180° unbroken, stays bounded and goes with Stop', async () => {
    const page = await openInMove([179.999, -16.8], 90);
    await start(page);
    const fix = await runFor(page, 15000);
    expect(fix[0]).toBeLessThan(-179.99);
    await expectMarkerAt(page, fix);
    await expectCentre(page, fix);
    expect((await markerParts(page)).trail).toEqual([near(fix), near([179.999 - 360, -16.8])]);
    await expectDrawn(page, 'trail');
    await expectDrawn(page, 'origin');

    await expectMarkerAt(page, await runFor(page, 600000));
    expect((await markerParts(page)).trail).toHaveLength(2);

    await button(page, 'Stop').click();
    await eventually(async () =>
        expect(Object.keys(await markerParts(page))).toEqual(['target', 'course'])
    );
    await expectCentre(page, [179.999, -16.8]);
});
