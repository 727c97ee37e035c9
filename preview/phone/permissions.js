// Stands in for react-native-permissions. Its user allows every prompt that Android would show.
import {setSwitches, switches} from './switches';

export const RESULTS = {GRANTED: 'granted', DENIED: 'denied', BLOCKED: 'blocked'};

export const PERMISSIONS = {
    ANDROID: {
        ACCESS_FINE_LOCATION: 'android.permission.ACCESS_FINE_LOCATION',
        ACCESS_COARSE_LOCATION: 'android.permission.ACCESS_COARSE_LOCATION'
    }
};

// As on Android, only a request can tell blocked from denied.
const check = name => (switches[name] === true ? RESULTS.GRANTED : RESULTS.DENIED);

const request = name => {
    if (switches[name] === 'blocked') {
        return RESULTS.BLOCKED;
    }
    setSwitches({[name]: true});
    return RESULTS.GRANTED;
};

const forEach = (permissions, status) =>
    Object.fromEntries(permissions.map(permission => [permission, status]));

export const checkMultiple = async permissions => forEach(permissions, check('locationPermission'));

export const requestMultiple = async permissions =>
    forEach(permissions, request('locationPermission'));

export const checkNotifications = async () => ({status: check('notificationPermission')});

export const requestNotifications = async () => ({status: request('notificationPermission')});
