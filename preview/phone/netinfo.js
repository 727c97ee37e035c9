// Stands in for @react-native-community/netinfo.
import {distinctUntilChanged, map, startWith} from 'rxjs';
import {changes$, switches} from './switches';

export default {
    configure: () => {},
    addEventListener: listener => {
        const subscription = changes$
            .pipe(
                startWith(null),
                map(() => switches.online),
                distinctUntilChanged()
            )
            .subscribe(isConnected => listener({isConnected}));
        return () => subscription.unsubscribe();
    }
};
