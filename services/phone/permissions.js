import {
    checkMultiple,
    checkNotifications,
    PERMISSIONS,
    requestMultiple,
    requestNotifications,
    RESULTS
} from 'react-native-permissions';
import {openSettingsPage} from './mockLocation';

// Some Android 12 builds ignore a request for precise location alone. Either grant is enough.
const LOCATION = [
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION
];

export const readPermissions = async () => {
    const [location, notifications] = await Promise.all([
        checkMultiple(LOCATION),
        checkNotifications()
    ]);
    return {
        locationPermission: Object.values(location).includes(RESULTS.GRANTED),
        notificationPermission: notifications.status === RESULTS.GRANTED
    };
};

// After "don't ask again" Android shows no prompt, so only its settings can grant the permission.
const grantedOrOpenSettings = async (statuses, page) => {
    const granted = statuses.includes(RESULTS.GRANTED);
    if (!granted && statuses.includes(RESULTS.BLOCKED)) {
        await openSettingsPage(page);
    }
    return granted;
};

/** Resolves to whether the permission is granted now. */
export const requestLocationPermission = async () =>
    grantedOrOpenSettings(Object.values(await requestMultiple(LOCATION)), 'app');

/** Resolves to whether the permission is granted now. */
export const requestNotificationPermission = async () =>
    grantedOrOpenSettings([(await requestNotifications()).status], 'notifications');
