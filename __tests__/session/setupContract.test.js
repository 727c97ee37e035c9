// What blocks or ends a session, the same on the real Java and on the preview's simulated phone.
import {selectSetupPassed, selectSetupProblem} from '../../reducers/setup_reducer';
import {describeSessionError} from '../../utils/sessionMessages';
import {setUpJavaPhone} from './support/javaPhone';
import {fixedAt, MINUTE, moving, PARIS, SYDNEY} from './support/journeys';
import {setUpSimulatedPhone} from './support/simulatedPhone';

describe.each([
    ['the Java', () => setUpJavaPhone()],
    ['the simulated phone', setUpSimulatedPhone]
])('setup on %s', (_name, setUpPhone) => {
    const phone = setUpPhone();

    const expectNothingStarted = async () => {
        expect(phone.app.session.state).toBe('idle');
        expect(await phone.fixes()).toEqual([]);
        expect(await phone.providers()).toEqual([]);
    };

    test('the check runs on load', () => {
        expect(selectSetupPassed(phone.app.store.getState())).toBe(true);
        expect(phone.app.setup.leftoverProviders).toBe(false);
        expect(Date.parse(phone.app.setup.checkedAt)).toBeLessThanOrEqual(Date.now());
    });

    test.each([
        [
            'acceptance 2: not selected',
            {mockAppSelected: false},
            /not selected as the mock-location/
        ],
        ['no location permission', {locationPermission: false}, /Location permission/],
        [
            'no notification permission',
            {notificationPermission: 'blocked'},
            /Notification permission/
        ],
        ['fault 20, field report: Location off', {locationOn: false}, /Location is switched off/]
    ])('%s blocks Start and says so', async (_, switches, reason) => {
        await phone.set(switches);
        expect(selectSetupPassed(phone.app.store.getState())).toBe(false);
        expect(selectSetupProblem(phone.app.store.getState())).toMatch(reason);

        await phone.start(fixedAt());
        expect(phone.app.message).toMatch(reason);
        await expectNothingStarted();
    });

    test.each([
        ['no target', fixedAt(null), /Choose a target/],
        ['a speed of 0', moving({kmh: 0}), /speed/],
        ['a speed over 200', moving({kmh: 200.1}), /speed/],
        ['a bearing that is no number', moving({bearing: NaN}), /bearing/],
        ['an interval under 500 ms', moving({intervalMs: 499}), /interval/],
        [
            'a move from beyond 89.9°',
            moving({from: {latitude: -89.95, longitude: 0}}),
            /^Reached polar limit/
        ]
    ])('Start with %s says why and starts nothing', async (_, settings, reason) => {
        await phone.start(settings);
        expect(phone.app.message).toMatch(reason);
        await expectNothingStarted();
    });

    test('fault 1: Start tapped twice makes one session, and a later Start is refused', async () => {
        phone.app.choose(fixedAt(PARIS));
        await Promise.all([phone.start(), phone.start()]);
        expect(phone.app.message).toBeNull();

        await phone.start(fixedAt(SYDNEY));
        expect(phone.app.message).toMatch(/already running/);
        await phone.advance(3000);
        expect(await phone.fixes()).toMatchObject(Array(4).fill(PARIS));
    });

    test('fault 2: Stop withdraws a Start that is still checking the setup', async () => {
        await Promise.all([phone.start(fixedAt()), phone.stop()]);
        await expectNothingStarted();
    });

    test.each([
        ['fault 9: deselected while running', () => {}],
        ['fault 10: deselected while paused', () => phone.pause()]
    ])('%s, the session ends and the user learns how to recover', async (_, prepare) => {
        await phone.start(moving());
        await prepare();
        await phone.set({mockAppSelected: false});
        await phone.advance(MINUTE);

        expect(await phone.fixes()).toHaveLength(1);
        expect(await phone.notification()).toBeNull();
        expect(phone.app.session.state).toBe('error');
        expect(describeSessionError(phone.app.session).title).toBe(
            'Mock location permission was revoked'
        );
        expect(await phone.providers()).toContain('gps');
        expect(phone.app.setup).toMatchObject({mockAppSelected: false, leftoverProviders: true});
    });

    test('fault 11: selecting the app again removes the leftovers and starts nothing', async () => {
        await phone.start(moving());
        await phone.set({mockAppSelected: false});
        await phone.dismiss();
        await phone.set({mockAppSelected: true});

        expect(await phone.providers()).toEqual([]);
        expect(phone.app.setup).toMatchObject({mockAppSelected: true, leftoverProviders: false});
        expect(phone.app.session.state).toBe('idle');
    });

    test('fault 20: Location switched off during a session is a warning until it is on again', async () => {
        await phone.start(fixedAt());
        await phone.set({locationOn: false});
        expect(phone.app.session).toMatchObject({state: 'running', warnings: ['location_off']});
        expect((await phone.notification()).text).toBe('48.858400, 2.294500 · Location is off');

        await phone.set({locationOn: true});
        expect(phone.app.session.warnings).toEqual([]);
    });

    test('fault 21: approximate location passes, and fixes keep their precision', async () => {
        await phone.set({locationPermission: 'approximate'});
        expect(await phone.app.requestLocationPermission()).toBe(true);
        await phone.start(fixedAt(SYDNEY));
        expect(await phone.fixes()).toMatchObject([SYDNEY]);
    });

    test('fault 22: with notifications off the session goes on, and the app can stop it', async () => {
        await phone.start(fixedAt());
        await phone.set({notificationPermission: false});
        await phone.advance(2000);
        expect(await phone.fixes()).toHaveLength(3);
        expect(phone.app.session.warnings).toEqual(['notification_hidden']);

        await phone.stop();
        expect(await phone.providers()).toEqual([]);
    });

    test('fault 29: the module refuses NaN, null and values out of range', async () => {
        const plan = {id: 'a', mode: 'move', intervalMs: 1000, speedKmh: 5, bearingDeg: 0};
        const stretch = {firstIndex: 0, points: [1, 2], endReason: null};
        const badPlans = [
            {id: null},
            ...[NaN, null, 0, 5001, '1000'].map(intervalMs => ({intervalMs})),
            ...[NaN, null, -1, Infinity].map(speedKmh => ({speedKmh})),
            ...[NaN, null, -1, 360].map(bearingDeg => ({bearingDeg}))
        ];
        const badPoints = [[], [1], [NaN, 2], [1, null], [90.1, 2], [1, 2, 1, -180.1]];
        const attempts = [
            ...badPlans.map(bad => [{...plan, ...bad}, stretch]),
            ...badPoints.map(points => [plan, {...stretch, points}])
        ];
        for (const attempt of attempts) {
            await expect(phone.app.sessionService.start(...attempt)).rejects.toMatchObject({
                code: 'invalid_plan'
            });
        }
        await phone.settle();
        await expectNothingStarted();
    });

    test('connectivity follows the phone', async () => {
        expect(phone.app.store.getState().connectivity.online).toBe(true);
        await phone.set({online: false});
        expect(phone.app.store.getState().connectivity.online).toBe(false);
        await expect(phone.app.geocode('Paris', 2)).rejects.toMatchObject({
            code: 'geocoder_failed'
        });
    });
});
