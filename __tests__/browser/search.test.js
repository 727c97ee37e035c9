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
import {answer, place, withServers} from '../support/geocoderServer';

const open = withPreview();
const serve = withServers();

const field = page => page.getByTestId('search-field');
const rows = page => page.getByTestId('suggestion');
const target = page => page.getByTestId('target-coordinates');
const needsConnection = page => page.getByText('Search needs a connection');
const setPhone = (page, switches) => page.evaluate(values => window.phone.set(values), switches);

const expectFirstRow = (page, text) =>
    eventually(async () => expect(await rows(page).first().textContent()).toContain(text));

const saveAddresses = async (page, addresses) => {
    await button(page, 'Settings').click();
    for (const [name, address] of Object.entries(addresses)) {
        await page.getByTestId(`${name}-geocoder-field`).fill(address);
    }
    await button(page, 'Save').click();
    await button(page, 'Back').click();
};

test('with no set-up, a suggestion sets the target, and the list loads only when search opens', async () => {
    const loaded = [];
    const page = await open({
        beforeLoad: blank => blank.on('request', request => loaded.push(request.url()))
    });
    expect(loaded.filter(url => /cities/.test(url))).toEqual([]);
    await field(page).click();
    await expectVisible(page.getByText(/phone’s geocoder, usually run by Google/));

    await field(page).fill('par');
    await eventually(async () => expect(await rows(page).count()).toBe(8));
    await expectFirstRow(page, 'ParisÎle-de-France · France');
    expect(loaded.filter(url => /cities/.test(url))).toHaveLength(1);
    expect(await seriousViolations(page)).toEqual([]);

    await rows(page).filter({hasText: 'Eiffel Tower'}).click();
    await expectText(target(page), '48.858400, 2.294500');
    await expectVisible(button(page, 'Start'));
});

test('acceptance 11: offline, search needs a connection; coordinates and bookmarks work', async () => {
    const page = await open();
    await setPhone(page, {online: false});
    await field(page).fill('eiffel tower');
    await expectVisible(needsConnection(page));
    await expectVisible(page.getByText('This phone is offline.'));
    expect(await seriousViolations(page)).toEqual([]);
    await button(page, 'Back').click();

    await setTarget(page, '51.5007, -0.1246');
    await expectText(target(page), '51.500700, -0.124600');
    await page.getByTestId('map').click({button: 'right', position: {x: 100, y: 200}});
    await page.getByTestId('bookmark-label-field').fill('Offline spot');
    await button(page, 'Save').click();
    await page.getByRole('button', {name: /Offline spot/}).click();
    await eventually(async () => {
        expect(await target(page).textContent()).not.toBe('51.500700, -0.124600');
    });

    await field(page).fill('eiffel tower');
    await expectVisible(needsConnection(page));
    await setPhone(page, {online: true});
    await button(page, 'Retry').click();
    await expectFirstRow(page, 'Eiffel Tower');
    await expectGone(needsConnection(page));
});

test('typing "eiffel tower" at 100 ms a key makes one request, with the text and no position', async () => {
    const server = await serve(place('Eiffel Tower'));
    const page = await open({locale: 'fr-FR', beforeLoad: blank => blank.clock.install()});
    await page.context().addCookies([{name: 'visitor', value: '1', url: server.origin}]);
    await setTarget(page, '51.5007, -0.1246');
    await saveAddresses(page, {primary: server.address});
    await field(page).click();

    // On the page's own clock, so that a busy machine cannot stretch the gaps.
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10000));
    for (const key of 'eiffel tower') {
        await page.keyboard.type(key);
        await page.clock.runFor(100);
    }
    await page.clock.resume();
    await expectFirstRow(page, 'Eiffel Tower');
    expect(server.requests.map(({url}) => url)).toEqual(['/api?q=eiffel%20tower']);
    const {headers} = server.requests[0];
    expect(headers['accept-language']).toBe('fr-FR');
    expect(headers.cookie).toBeUndefined();
    expect(JSON.stringify(headers)).not.toMatch(/51\.5|0\.124/);
});

test('a slow source shows progress, and a refusal its cause above the cities', async () => {
    const held = [];
    const server = await serve(response => held.push(response));
    const page = await open();
    await saveAddresses(page, {primary: server.address});
    await field(page).fill('lisbon');
    await eventually(() => expect(held).toHaveLength(1));
    await expectVisible(page.getByRole('progressbar', {name: 'Searching'}));

    answer(429, '')(held[0]);
    await expectVisible(page.getByText('127.0.0.1 refused: too many requests (429).'));
    await expectFirstRow(page, 'Lisbon');
    await expectGone(page.getByRole('progressbar'));
    const [notice, row] = [needsConnection(page), rows(page).first()];
    expect((await notice.boundingBox()).y).toBeLessThan((await row.boundingBox()).y);
});

test('coordinates, no match, Clear, the search key and Back', async () => {
    const page = await open();
    await field(page).fill('qqqzzz');
    await expectVisible(page.getByText('No places found'));
    await button(page, 'Clear').click();
    await expectVisible(page.getByText('Find a place or address'));

    await page.keyboard.type('-33.8');
    await expectVisible(page.getByText('This text stays on the phone.'));
    await page.keyboard.type('568, 151.2153');
    await expectFirstRow(page, '-33.856800, 151.215300');
    await page.keyboard.press('Enter');
    await expectVisible(target(page));
    await expectText(target(page), '-33.856800, 151.215300');

    await field(page).fill('lisbon');
    await page.keyboard.press('Enter');
    await expectFirstRow(page, 'Lisbon');
    await page.keyboard.press('Escape');
    await expectVisible(target(page));
    await expectText(target(page), '-33.856800, 151.215300');
    expect(await field(page).inputValue()).toBe('');
});

test('Settings refuses, tests, guards, stores and resets addresses', async () => {
    const server = await serve(place('Paris'));
    const page = await open();
    const primary = page.getByTestId('primary-geocoder-field');
    await button(page, 'Settings').click();
    await primary.fill('https://nominatim.openstreetmap.org/search?q={query}');
    await expectVisible(page.getByText(/bans search as you type/));
    await button(page, 'Save').click();
    await expectVisible(page.getByText(/^Nothing was saved/));
    expect(await seriousViolations(page)).toEqual([]);

    await primary.fill(` ${server.address} `);
    await page.getByTestId('tile-address-field').fill(`${server.origin}/{z}/{x}/{y}`);
    await page.keyboard.press('Escape');
    await button(page, 'Keep editing').click();
    expect(server.requests).toEqual([]);
    await button(page, 'Test primary geocoder address').click();
    await expectVisible(page.getByText('“Paris” gave 1 place: Paris, France.'));
    await button(page, 'Test map tile address').click();
    await expectVisible(page.getByText(/not a vector tile/));

    await page.getByTestId('tile-address-field').fill('');
    await button(page, 'Save').click();
    await expectVisible(page.getByText('Search text goes to 127.0.0.1.'));
    await page.reload();
    await button(page, 'Settings').click();
    expect(await primary.inputValue()).toBe(server.address);

    await button(page, 'Reset').click();
    await page.getByRole('alertdialog').getByRole('button', {name: 'Reset'}).click();
    await eventually(async () => expect(await primary.inputValue()).toBe(''));
});

test('turning the phone’s geocoder off from the list searches the cities alone', async () => {
    const page = await open();
    await field(page).fill('eiffel');
    await expectFirstRow(page, 'Eiffel Tower');
    await button(page, 'Search settings').click();
    await page.getByRole('switch', {name: 'Use the phone’s geocoder'}).click();
    await page.keyboard.press('Escape');
    await expectVisible(page.getByText('No places found'));
    await expectVisible(page.getByText(/only cities are found/));
    expect(await field(page).inputValue()).toBe('eiffel');
});
