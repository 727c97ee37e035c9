// Stands in for react-native-permissions. Its user allows every prompt that Android would show.
import {setSwitches, switches} from './switches';

export const RESULTS = {GRANTED: 'granted', DENIED: 'denied', BLOCKED: 'blocked'};

export const PERMISSIONS = {
    ANDROID: {
        ACCESS_FINE_LOCATION: 'android.permission.ACCESS_FINE_LOCATION',
        ACCESS_COARSE_LOCATION: 'android.permission.ACCESS_COARSE_LOCATION'
    }
};

const isGranted = (name, permission) =>
    switches[name] === true ||
    (switches[name] === 'approximate' && permission === PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION);

// As on Android, only a request can tell blocked from denied.
const check = (name, permission) =>
    isGranted(name, permission) ? RESULTS.GRANTED : RESULTS.DENIED;

const request = (name, permission) => {
    if (switches[name] === false) {
        setSwitches({[name]: true});
    }
    return isGranted(name, permission) ? RESULTS.GRANTED : RESULTS.BLOCKED;
};

const forLocation = ask => async permissions =>
    Object.fromEntries(permissions.map(each => [each, ask('locationPermission', each)]));

export const checkMultiple = forLocation(check);

export const requestMultiple = forLocation(request);

export const checkNotifications = async () => ({status: check('notificationPermission')});

export const requestNotifications = async () => ({status: request('notificationPermission')});
