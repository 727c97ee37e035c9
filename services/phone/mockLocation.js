import {DeviceEventEmitter, NativeModules} from 'react-native';
import {fromEventPattern} from 'rxjs';

const {MockLocation} = NativeModules;

const fromNativeEvent = name =>
    fromEventPattern(
        listener => DeviceEventEmitter.addListener(name, listener),
        (_, subscription) => subscription.remove()
    );

/** The service's whole state, after every tick, state change and top-up. */
export const snapshots$ = fromNativeEvent('MockLocationSnapshot');

/** Taps that reach a living Activity. One that Android has to recreate opens on Map by itself. */
export const notificationTaps$ = fromNativeEvent('MockLocationNotificationTap');

/** Commands for the service. Their outcome comes back on `snapshots$`. */
export const sessionService = {
    start: (plan, stretch) => MockLocation.start(plan, stretch),
    extend: (sessionId, stretch) => MockLocation.extend(sessionId, stretch),
    pause: () => MockLocation.pause(),
    resume: () => MockLocation.resume(),
    stop: () => MockLocation.stop(),
    dismissError: () => MockLocation.dismissError(),
    requestSnapshot: () => MockLocation.requestSnapshot(),
    checkSetup: () => MockLocation.checkSetup()
};

/**
 * Opens 'developer', 'about', 'location', 'app' or 'notifications', or else the main settings.
 * Resolves to false on a device that lets neither open.
 */
export const openSettingsPage = page => MockLocation.openSettings(page);

/** Rejects within 5 s with the code 'geocoder_absent', 'geocoder_failed' or 'geocoder_timeout'. */
export const geocode = (text, maxResults) => MockLocation.geocode(text, maxResults);
