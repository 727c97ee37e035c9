import {Subject} from 'rxjs';

/** The phone's settings. A permission may also be 'blocked', and location 'approximate'. */
export const switches = {
    mockAppSelected: true,
    locationPermission: true,
    notificationPermission: true,
    locationOn: true,
    online: true
};

/** Fires after any change to the simulated phone. */
export const changes$ = new Subject();

export const setSwitches = values => {
    Object.assign(switches, values);
    changes$.next();
};
