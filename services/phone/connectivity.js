import NetInfo from '@react-native-community/netinfo';
import {Observable} from 'rxjs';

export const online$ = new Observable(subscriber => {
    // The library's reachability probe would contact a host of its own choosing.
    NetInfo.configure({reachabilityShouldRun: () => false});
    return NetInfo.addEventListener(({isConnected}) => subscriber.next(isConnected !== false));
});
