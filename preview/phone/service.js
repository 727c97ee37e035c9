// The simulated twin of the Java service. The contract tests hold the two to the same behaviour.
import {DeviceEventEmitter} from 'react-native';
import {formatPoint} from '../../utils/point';
import {clearAlarm, now, setAlarm, toWallTime} from './clock';
import {changes$, switches} from './switches';

let state = 'idle';
let errorCode = null;
let session = null;

/** What the rest of the phone sees. */
export const received = {providers: [], fixes: []};

const runningMs = () => session.bankedMs + (state === 'running' ? now() - session.resumedAt : 0);

const warnings = () =>
    [
        !switches.locationOn && 'location_off',
        switches.notificationPermission !== true && 'notification_hidden',
        session.dry && 'track_dry'
    ].filter(Boolean);

export const report = () => {
    DeviceEventEmitter.emit('MockLocationSnapshot', {
        state,
        errorCode,
        errorDetail: null,
        ...(session && {
            plan: session.plan,
            current: session.track[0],
            lastPlanned: session.track.at(-1),
            fullyPlanned: session.endReason !== null,
            elapsedMs: runningMs(),
            warnings: warnings()
        })
    });
    changes$.next();
};

const enter = nextState => {
    state = nextState;
    report();
};

const removeProviders = () => {
    if (switches.mockAppSelected) {
        received.providers = [];
    }
};

const end = reason => {
    clearAlarm();
    removeProviders();
    session = null;
    errorCode = reason;
    enter(reason ? 'error' : 'idle');
};

const append = ({firstIndex, points, endReason}) => {
    for (let at = 0; at < points.length; at += 2) {
        session.track.push({
            index: firstIndex + at / 2,
            latitude: points[at],
            longitude: points[at + 1]
        });
    }
    session.endReason = endReason;
};

const scheduleTick = () =>
    setAlarm(now() + (session.tick + 1) * session.plan.intervalMs - runningMs(), tick);

const tick = () => {
    const {plan, track} = session;
    const due = Math.floor(runningMs() / plan.intervalMs);
    const steps = plan.mode === 'move' ? due - Math.max(session.tick, 0) : 0;
    session.tick = due;
    session.dry = steps >= track.length;
    if (session.dry && session.endReason) {
        end(session.endReason);
        return;
    }
    track.splice(0, Math.min(steps, track.length - 1));
    const dueAt = now() - (runningMs() - due * plan.intervalMs);
    received.fixes.push({
        latitude: track[0].latitude,
        longitude: track[0].longitude,
        altitude: 0,
        accuracy: 5,
        speed: session.dry ? 0 : plan.speedKmh / 3.6,
        bearing: plan.bearingDeg,
        time: toWallTime(dueAt),
        elapsedRealtimeNanos: dueAt * 1e6
    });
    scheduleTick();
    report();
};

export const isLive = () => session !== null;

export const start = (plan, stretch) => {
    session = {plan, track: [], tick: -1, bankedMs: 0, dry: false};
    errorCode = null;
    append(stretch);
    enter('starting');
    if (!switches.mockAppSelected || !switches.locationOn) {
        end(switches.mockAppSelected ? 'location_off' : 'not_selected');
        return;
    }
    received.providers = ['gps', 'network', 'fused'];
    session.resumedAt = now();
    state = 'running';
    tick();
};

export const extend = (sessionId, stretch) => {
    if (
        session?.plan.id === sessionId &&
        !session.endReason &&
        stretch.firstIndex === session.track.at(-1).index + 1
    ) {
        append(stretch);
        report();
    }
};

export const pause = () => {
    if (state === 'running') {
        clearAlarm();
        session.bankedMs = runningMs();
        enter('paused');
    }
};

export const resume = () => {
    if (state === 'paused') {
        session.resumedAt = now();
        enter('running');
        scheduleTick();
    }
};

export const stop = () => {
    if (session) {
        enter('stopping');
        end(null);
    }
};

export const dismissError = () => {
    if (state === 'error') {
        errorCode = null;
        enter('idle');
    }
};

export const endIfRevoked = () => {
    if (session && !switches.mockAppSelected) {
        end('revoked');
    }
};

export const checkSetup = () => {
    if (!session) {
        removeProviders();
        changes$.next();
    }
    return {
        mockAppSelected: switches.mockAppSelected,
        locationOn: switches.locationOn,
        leftoverProviders: !session && received.providers.length > 0
    };
};

const notificationText = () => {
    const coordinates = formatPoint(session.track[0]);
    if (!switches.locationOn) {
        return `${coordinates} · Location is off`;
    }
    return session.dry ? `${coordinates} · Holding still: open the app to move on` : coordinates;
};

export const notification = () =>
    session && switches.notificationPermission === true
        ? {
              title: state === 'paused' ? 'Mock location paused' : 'Mock location active',
              text: notificationText(),
              actions: [state === 'paused' ? 'Resume' : 'Pause', 'Stop']
          }
        : null;
