import {
    button,
    eventually,
    expectGone,
    expectText,
    expectVisible,
    finishGuide,
    setTarget,
    withPreview
} from '../support/browser';

const open = withPreview();
const setPhone = (page, switches) => page.evaluate(values => window.phone.set(values), switches);
const banner = page => page.getByText('Mock location not set up');
const inCheck = (page, name) => button(page.getByRole('dialog'), name);
const expectOpened = (page, pages) =>
    eventually(async () =>
        expect(await page.evaluate(() => window.phone.openedSettings())).toEqual(pages)
    );
const expectCheck = (page, name, result) =>
    eventually(async () =>
        expect(await page.getByTestId(`check-${name}`).textContent()).toContain(result)
    );

test('acceptance 1: a fresh install opens the guide, and Continue waits for the tick', async () => {
    const page = await open({firstRun: true});
    await expectVisible(page.getByRole('heading', {name: 'Setup guide'}));
    expect(await button(page, 'Continue').isDisabled()).toBe(true);
    await finishGuide(page);
    await page.reload();
    await expectText(page.getByTestId('target-coordinates'), 'No target yet');
});

test('acceptance 2: unselected, Start is blocked and the check shows the failing row', async () => {
    const page = await open();
    await setTarget(page, '48.8584, 2.2945');
    await setPhone(page, {mockAppSelected: false});
    await button(page, 'Start').click();
    await expectVisible(page.getByText('This app is not selected as the mock-location app.'));
    await expectVisible(banner(page));
    expect(await page.evaluate(() => [window.phone.fixes(), window.phone.providers()])).toEqual([
        [],
        []
    ]);

    await button(page, 'Check setup').click();
    await expectCheck(page, 'mockAppSelected', 'Failed');
    await expectCheck(page, 'locationPermission', 'Passed');
    await expectCheck(page, 'notificationPermission', 'Passed');
    await expectGone(page.getByTestId('check-locationOn'));
});

test("a newcomer gets from first launch to a running session by the screens' words", async () => {
    const page = await open({firstRun: true});
    await setPhone(page, {
        mockAppSelected: false,
        locationPermission: false,
        notificationPermission: false
    });
    await button(page, 'Open About phone').click();
    await button(page, 'Open developer settings').click();
    await expectOpened(page, ['about', 'developer']);
    await setPhone(page, {mockAppSelected: true});
    await button(page, 'Check setup').click();
    await button(page, 'Allow location').click();
    await button(page, 'Allow notifications').click();
    await button(page, 'Done').click();
    await finishGuide(page);
    await expectGone(banner(page));

    await button(page, 'Start').click();
    await expectVisible(page.getByText(/^Choose a target first/));
    await setTarget(page, '48.8584, 2.2945');
    await button(page, 'Start').click();
    await expectText(page.getByTestId('session-state'), 'Running');
});

test('after "don\'t ask again" each fix button opens the system page, and a return checks again', async () => {
    const page = await open();
    await setPhone(page, {locationPermission: 'blocked', notificationPermission: 'blocked'});
    await button(page, 'Check setup').click();
    await inCheck(page, 'Allow location').click();
    await expectOpened(page, ['app']);
    await inCheck(page, 'Allow notifications').click();
    await expectOpened(page, ['app', 'notifications']);
    await setPhone(page, {locationPermission: true, notificationPermission: true});
    await button(page, 'Done').click();
    await expectGone(banner(page));
});

test('fault 20: with Location off, Start is blocked and a fourth row offers the fix', async () => {
    const page = await open();
    await setTarget(page, '1, 2');
    await setPhone(page, {locationOn: false});
    await button(page, 'Start').click();
    await expectVisible(page.getByText('Location is switched off on this phone.'));
    await button(page, 'Check setup').click();
    await inCheck(page, 'Open location settings').click();
    await expectOpened(page, ['location']);
    expect(await page.evaluate(() => window.phone.fixes())).toEqual([]);
});

test('fault 32: the check offers About phone to whoever has no developer options', async () => {
    const page = await open();
    await setPhone(page, {mockAppSelected: false});
    await button(page, 'Check setup').click();
    await inCheck(page, 'Open developer settings').click();
    await page.getByRole('button', {name: /No Developer options/}).click();
    await expectOpened(page, ['developer', 'about']);
});

test('the guide opens from Settings, still ticked, and Continue leads to Map', async () => {
    const page = await open();
    await button(page, 'Settings').click();
    await button(page, 'Setup guide').click();
    expect(await page.getByRole('checkbox', {name: 'I understand'}).isChecked()).toBe(true);
    await button(page, 'Continue').click();
    await expectVisible(button(page, 'Start'));
});

test('About names the acceptable use, what leaves the phone, the mock flag and the credits', async () => {
    const page = await open();
    await button(page, 'Settings').click();
    await button(page, 'About').click();
    for (const words of [
        /falsify attendance/,
        /Nothing else leaves the phone/,
        /may detect or reject/,
        /Cities from GeoNames/,
        /Open Font License/
    ]) {
        await expectVisible(page.getByText(words));
    }
});
