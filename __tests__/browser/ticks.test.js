import {button, expectText, setTarget} from '../support/browser';
import {mapAtRest, withTiledPreview} from '../support/tileMap';

// With no tiles the map would keep reloading its style, which is not a tick's doing.
const open = withTiledPreview();

// Listens as React's developer tools do, and notes the topmost components of each render.
const watchRendersAndWrites = () => {
    const PERFORMED_WORK = 1;
    window.seen = {renders: new Set(), writes: 0};
    const noteRenders = fiber => {
        for (let child = fiber.child; child; child = child.sibling) {
            // eslint-disable-next-line no-bitwise
            if (child.flags & PERFORMED_WORK) {
                window.seen.renders.add(child.type?.name ?? child.type?.render?.name);
            } else if (child.child !== child.alternate?.child) {
                noteRenders(child);
            }
        }
    };
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: (_, {current}) =>
            current.child !== current.alternate?.child && noteRenders(current)
    };
    const {put} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...args) {
        window.seen.writes += 1;
        return put.apply(this, args);
    };
};

const startWalking = async () => {
    const page = await open({beforeLoad: blank => blank.addInitScript(watchRendersAndWrites)});
    await setTarget(page, '48.8584, 2.2945');
    await button(page, 'Move').click();
    await button(page, 'Start').click();
    await button(page, 'Stop').click({trial: true});
    await mapAtRest(page);
    expect(await page.evaluate(() => window.seen.writes)).toBeGreaterThan(0);
    return page;
};

const watchTenTicks = page =>
    page.evaluate(async () => {
        const frame = () => new Promise(requestAnimationFrame);
        await window.phone.advance(2000);
        await frame();
        window.seen = {renders: new Set(), writes: 0};
        const before = window.phone.fixes().length;
        for (let tick = 0; tick < 10; tick += 1) {
            await window.phone.advance(1000);
            await frame();
        }
        const {renders, writes} = window.seen;
        return {
            renders: [...renders].sort(),
            writes,
            ticked: window.phone.fixes().length - before >= 10
        };
    });

const setHidden = (page, hidden) =>
    page.evaluate(value => {
        Object.defineProperty(document, 'hidden', {value, configurable: true});
        document.dispatchEvent(new Event('visibilitychange'));
    }, hidden);

test('a tick re-renders only the readout and the marker, and writes nothing', async () => {
    const page = await startWalking();
    expect(await watchTenTicks(page)).toEqual({
        renders: ['Marker', 'SessionReadout'],
        writes: 0,
        ticked: true
    });
});

test('in the background a tick renders nothing, and the readout catches up on return', async () => {
    const page = await startWalking();
    await setHidden(page, true);
    expect(await watchTenTicks(page)).toEqual({renders: [], writes: 0, ticked: true});
    await page.evaluate(() => window.phone.press('Pause'));
    await setHidden(page, false);
    const steps = await page.evaluate(() => window.phone.fixes().length - 1);
    await expectText(page.getByTestId('session-distance'), `${(steps * (5 / 3.6)).toFixed(1)} m`);
});
