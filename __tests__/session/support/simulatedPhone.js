import {launchApp} from './launchApp';
import {createDatabase, createReactNative} from './reactNative';
import {userActions} from './userActions';

/** The app's JavaScript on the preview's phone, new for each test, with the real clock held still. */
export const setUpSimulatedPhone = () => {
    const phone = {settle: () => new Promise(resolve => setImmediate(resolve))};

    beforeEach(async () => {
        jest.spyOn(performance, 'now').mockReturnValue(0);
        global.window = {};
        phone.app = launchApp({
            reactNative: createReactNative(),
            database: createDatabase(),
            beforeApp: () => require('../../../preview/phone')
        });
        Object.assign(phone, window.phone);
        await phone.settle();
    });
    afterEach(async () => {
        await phone.stop();
        jest.restoreAllMocks();
        delete global.window;
    });
    return Object.assign(phone, userActions(phone));
};
