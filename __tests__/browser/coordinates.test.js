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
import {expectDrawn, markerParts} from '../support/tileMap';

const open = withPreview();

const openSheet = async options => {
    const page = await open(options);
    await button(page, 'Edit coordinates').click();
    const [latitude, longitude, paste] = ['latitude', 'longitude', 'paste'].map(name =>
        page.getByTestId(`${name}-field`)
    );
    return {page, latitude, longitude, paste, submit: button(page, 'Set target')};
};

const expectTarget = (page, text) => expectText(page.getByTestId('target-coordinates'), text);

test('acceptance 3: typed coordinates move the marker there and Start is enabled', async () => {
    const {page, paste, submit} = await openSheet();
    await paste.pressSequentially('48.8584, 2.2945');
    await expectVisible(page.getByTestId('understood-point').getByText('48.858400, 2.294500'));
    await expectVisible(page.getByText('48°51\'30.2" N, 2°17\'40.2" E'));
    await submit.click();

    await expectTarget(page, '48.858400, 2.294500');
    expect(await button(page, 'Start').isEnabled()).toBe(true);
    await expectDrawn(page, 'marker');
    expect((await markerParts(page)).target).toEqual([2.2945, 48.8584]);
});

test('acceptance 4: latitude 95 shows an inline error and disables Set target', async () => {
    const {page, latitude, longitude, submit} = await openSheet();
    await latitude.fill('95');
    await expectVisible(page.getByText('Latitude must be between −90 and 90'));
    await longitude.fill('181');
    await expectVisible(page.getByText('Longitude must be between −180 and 180'));
    await longitude.fill('2.2945');
    expect(await submit.isDisabled()).toBe(true);
    await longitude.press('Enter');
    await expectTarget(page, 'No target yet');
    expect(await seriousViolations(page)).toEqual([]);

    await button(page, 'Swap').click();
    await submit.click();
    await expectTarget(page, '2.294500, 95.000000');
});

test('field report: the fields take a decimal comma, and go negative with no minus key', async () => {
    const {page, latitude, longitude} = await openSheet();
    await latitude.pressSequentially('33,8568');
    await button(page, 'Switch sign of latitude').click();
    await button(page, 'Switch sign of longitude').click();
    await longitude.click();
    await page.keyboard.type('70,6\n');
    await expectTarget(page, '-33.856800, -70.600000');
});

test('a whole pair in the latitude field fills both, pasted or typed', async () => {
    const {page, latitude, longitude, submit} = await openSheet();
    const expectFields = texts =>
        eventually(async () =>
            expect([await latitude.inputValue(), await longitude.inputValue()]).toEqual(texts)
        );
    await latitude.fill('40.6892° N, 74.0445° W');
    await expectFields(['40.6892', '-74.0445']);

    await latitude.fill('');
    await latitude.pressSequentially('51.5007, -0.1246\n');
    await expectFields(['51.5007', '-0.1246']);
    await submit.click();
    await expectTarget(page, '51.500700, -0.124600');
});

test('unclear text names its cause and never leaves the old point to be set', async () => {
    const page = await open();
    await setTarget(page, '1.5, 2.5');
    await button(page, 'Edit coordinates').click();
    expect(await page.getByTestId('longitude-field').inputValue()).toBe('2.5');

    await page.getByTestId('paste-field').fill('https://maps.app.goo.gl/AbCdEf123');
    await expectVisible(page.getByText('A short link holds no coordinates.'));
    expect(await button(page, 'Set target').isDisabled()).toBe(true);

    await page.getByTestId('paste-field').fill('[2.2945, 48.8584]');
    expect(await button(page, 'Set target').isDisabled()).toBe(true);
    await button(page, 'Latitude 48.8584, longitude 2.2945').click();
    expect(await seriousViolations(page)).toEqual([]);
    await button(page, 'Set target').click();
    await expectTarget(page, '48.858400, 2.294500');
});

test('Back closes the sheet, and asks first if something was typed', async () => {
    const {page, latitude} = await openSheet();
    await page.keyboard.press('Escape');
    await expectGone(latitude);

    await button(page, 'Edit coordinates').click();
    await latitude.fill('12');
    await page.keyboard.press('Escape');
    await button(page, 'Keep editing').click();
    expect(await latitude.inputValue()).toBe('12');
    await button(page, 'Close').click();
    await button(page, 'Discard').click();
    await expectGone(latitude);
    await expectTarget(page, 'No target yet');
});
