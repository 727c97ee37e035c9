import {
    button,
    eventually,
    expectText,
    expectVisible,
    finishGuide,
    seriousViolations,
    setTarget,
    withPreview
} from '../support/browser';
import {findLayoutFaults} from '../support/layout';

const open = withPreview();
const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

// Back (Escape here) is the only way out of each screen, so the tour also shows that Back works.
const tour = async (page, look) => {
    const back = () => page.keyboard.press('Escape');
    const visit = async name => {
        await button(page, name).click();
        await look(name);
        await back();
    };
    const setPhone = switches => page.evaluate(values => window.phone.set(values), switches);

    await look('Setup guide');
    await finishGuide(page);
    await look('Map');
    await setTarget(page, '-33.8568, -151.2153');
    await visit('Edit coordinates');
    await visit('Bookmarks');
    await button(page, 'Move').click();
    await look('Map in Move mode');

    await page.getByTestId('search-field').fill('paris');
    await expectVisible(page.getByTestId('suggestion').first());
    await look('Search');
    await back();

    await button(page, 'Settings').click();
    await look('Settings');
    await visit('About');
    await back();

    await button(page, 'Start').click();
    await button(page, 'Pause').click();
    await expectText(page.getByTestId('session-state'), 'Paused');
    await look('Paused session');
    await setPhone({mockAppSelected: false, locationOn: false});
    await expectVisible(button(page, 'Dismiss'));
    await look('Revoked session');
    await button(page, 'Dismiss').click();
    await look('Map with its banner');
    await visit('Check setup');
    await expectVisible(button(page, 'Start'));
};

const TOUR_TIMEOUT_MS = 180000;

test(
    'axe finds no serious violation on any screen',
    async () => {
        const page = await open({firstRun: true});
        await tour(page, async screen => {
            expect([screen, await seriousViolations(page)]).toEqual([screen, []]);
        });
    },
    TOUR_TIMEOUT_MS
);

test.each([
    ['at 360x640, edge to edge', 360, 640, 1, {top: 32, bottom: 48}],
    ['in landscape, edge to edge', 640, 360, 1, {top: 24, left: 32, right: 48}],
    ['with text at 200%', 360, 640, 2, {}],
    ['in the room that a keyboard leaves', 360, 340, 1, {top: 24}]
])(
    'every screen works %s',
    async (_, width, height, fontScale, bars) => {
        const insets = {...NO_INSETS, ...bars};
        const page = await open({
            firstRun: true,
            viewport: {width, height},
            fontScale,
            beforeLoad: async blank => {
                const devTools = await blank.context().newCDPSession(blank);
                await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
            }
        });
        await expectVisible(button(page, 'Continue'));
        await tour(page, screen =>
            eventually(async () => {
                expect([screen, await page.evaluate(findLayoutFaults, insets)]).toEqual([
                    screen,
                    []
                ]);
            })
        );
    },
    TOUR_TIMEOUT_MS
);
