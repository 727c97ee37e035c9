import {NativeModules} from 'react-native';
import {firstValueFrom} from 'rxjs';

jest.unmock('@react-native-community/netinfo');

test('connectivity comes from the phone, and the real library contacts no host', async () => {
    const fetch = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('No network in tests'));
    // With no word on reachability from the phone, the library would probe for it.
    NativeModules.RNCNetInfo = {
        addListener() {},
        removeListeners() {},
        configure() {},
        getCurrentState: async () => ({type: 'wifi', isConnected: true})
    };
    const {online$} = require('../../services/phone/connectivity');

    expect(await firstValueFrom(online$)).toBe(true);
    expect(fetch).not.toHaveBeenCalled();
});
