import {
    button,
    eventually,
    expectGone,
    expectText,
    expectVisible,
    seriousViolations,
    setTarget,
    withPreview
} from '../support/browser';

const open = withPreview();

const labelField = page => page.getByTestId('bookmark-label-field');
const slot = (page, number) => page.getByTestId(`bookmark-slot-${number}`);
const target = page => page.getByTestId('target-coordinates');
const answer = (page, name) => button(page.getByRole('alertdialog'), name).click();
const notice = page => page.getByTestId('storage-notice').last();

const expectChips = (page, labels) =>
    eventually(async () => {
        const chips = page.getByTestId('bookmark-chips').getByRole('button', {includeHidden: true});
        expect(await chips.evaluateAll(all => all.map(chip => chip.ariaLabel))).toEqual(labels);
    });

/** Holds a press on the map, and gives the point that the sheet shows. */
const longPress = async (page, x = 120) => {
    await page.locator('.maplibregl-canvas').waitFor();
    await page.mouse.move(x, 330);
    await page.mouse.down();
    await labelField(page).waitFor();
    await page.mouse.up();
    return (await page.getByText(/^At -?\d/).textContent()).slice(3);
};

const save = async (page, label) => {
    await labelField(page).fill(label);
    await button(page, 'Save').click();
    await expectGone(labelField(page));
};

// Writes to one database finish in order, so once this read is answered they are all on disk.
const restart = async page => {
    await page.evaluate(
        () =>
            new Promise(resolve => {
                indexedDB.open('mock-location').onsuccess = ({target: {result: database}}) => {
                    database.transaction('entries').objectStore('entries').count().onsuccess =
                        resolve;
                };
            })
    );
    await page.reload();
};

/** Makes one IndexedDB method fail until `window.mendStorage()` is called. */
const breakStorage = method => {
    const original = IDBObjectStore.prototype[method];
    IDBObjectStore.prototype[method] = () => {
        throw new Error('storage failed');
    };
    window.mendStorage = () => (IDBObjectStore.prototype[method] = original);
};

test('acceptance 9: a long-press fills slot 1, which is still there after a restart', async () => {
    const page = await open();
    const point = await longPress(page);
    await button(page, 'Save').click();
    await expectVisible(page.getByText('Enter a label'));
    await labelField(page).fill('x'.repeat(41));
    await expectVisible(page.getByText('Label must be 40 characters or fewer'));
    expect(await seriousViolations(page)).toEqual([]);
    await save(page, '  Office test ');
    await expectText(target(page), 'No target yet');

    await restart(page);
    await button(page, 'Bookmarks').click();
    await expectVisible(slot(page, 1).getByText('Office test', {exact: true}));
    expect(await page.getByText('Empty slot').count()).toBe(4);
    expect(await seriousViolations(page)).toEqual([]);
    await slot(page, 1).getByText(point).click();
    await expectGone(slot(page, 1));
    await expectText(target(page), point);
});

test('acceptance 10: with five slots full, one must be picked and the overwrite confirmed', async () => {
    const page = await open();
    const labels = ['One', 'Two', 'Three', 'Four', 'Five'];
    for (const label of labels) {
        await longPress(page);
        await save(page, label);
    }
    const point = await longPress(page, 200);
    await labelField(page).fill('Sixth');
    await button(page, 'Save').click();
    await expectVisible(page.getByRole('alert').getByText('All five slots are full.'));

    await slot(page, 3).click();
    await button(page, 'Save').click();
    await answer(page, 'Cancel');
    await expectChips(page, labels);
    await button(page, 'Save').click();
    await answer(page, 'Overwrite');
    await expectGone(labelField(page));

    await expectChips(page, ['One', 'Two', 'Sixth', 'Four', 'Five']);
    await button(page, 'Sixth').click();
    await expectText(target(page), point);
});

test('the current target can be saved, and a slot renamed, overwritten and deleted', async () => {
    const page = await open();
    await setTarget(page, '1.5, 2.5');
    await button(page, 'Bookmarks').click();
    await slot(page, 4).click();
    await save(page, 'Depot');
    await button(slot(page, 4), 'Rename').click();
    await save(page, '東京駅');
    await expectVisible(slot(page, 4).getByText('東京駅'));
    await button(page, 'Close').click();

    await setTarget(page, '-3.5, 4.5');
    await button(page, 'Bookmarks').click();
    await button(page, 'Overwrite with current target').click();
    await answer(page, 'Cancel');
    await expectVisible(slot(page, 4).getByText('1.500000, 2.500000'));
    await button(page, 'Overwrite with current target').click();
    await answer(page, 'Overwrite');
    await expectVisible(slot(page, 4).getByText('-3.500000, 4.500000'));

    await button(page, 'Delete').click();
    await answer(page, 'Cancel');
    await expectChips(page, ['東京駅']);
    await button(page, 'Delete').click();
    await answer(page, 'Delete');
    await expectVisible(slot(page, 4).getByText('Empty slot'));
    await expectGone(page.getByTestId('bookmark-chips'));
});

test('Settings clears all bookmarks, once that is confirmed', async () => {
    const page = await open();
    await longPress(page);
    await save(page, 'Depot');
    await button(page, 'Settings').click();
    await button(page, 'Clear all bookmarks').click();
    await answer(page, 'Cancel');
    await expectChips(page, ['Depot']);
    await button(page, 'Clear all bookmarks').click();
    await answer(page, 'Clear all');
    await restart(page);
    await button(page, 'Bookmarks').click();
    await eventually(async () => expect(await slot(page, 1).textContent()).toContain('Empty slot'));
});

test('Back closes only the top sheet', async () => {
    const page = await open();
    await setTarget(page, '1.5, 2.5');
    await button(page, 'Bookmarks').click();
    await button(page, 'Save current target').click();
    await labelField(page).fill('Half a lab');
    await page.keyboard.press('Escape');
    await answer(page, 'Discard');
    await expectGone(labelField(page));
    await expectVisible(page.getByRole('dialog', {name: 'Bookmarks'}));
    await page.keyboard.press('Escape');
    await expectGone(page.getByRole('dialog'));
});

test('a bookmark can be saved during a session, which goes on', async () => {
    const page = await open();
    await setTarget(page, '1.5, 2.5');
    await button(page, 'Start').click();
    await button(page, 'Stop').waitFor();
    await longPress(page, 60);
    await save(page, 'Passed here');
    await expectVisible(page.getByText('Bookmark added to slot 1.'));
    await expectChips(page, []);
    expect(await page.evaluate(() => window.phone.providers())).toContain('gps');
    await button(page, 'Stop').click();
    await expectChips(page, ['Passed here']);
});

test('a failed write and a failed read are shown, and Retry loses nothing', async () => {
    const page = await open();
    await page.evaluate(breakStorage, 'put');
    await longPress(page);
    await save(page, 'Kept');
    await expectVisible(notice(page).getByText('Your changes are not saved'));
    await page.evaluate(() => window.mendStorage());
    await button(notice(page), 'Retry').click();
    await expectGone(notice(page));

    await page.addInitScript(breakStorage, 'get');
    await restart(page);
    await expectVisible(notice(page).getByText('Bookmarks and settings did not load'));
    await page.evaluate(() => window.mendStorage());
    await button(notice(page), 'Retry').click();
    await expectChips(page, ['Kept']);
});
