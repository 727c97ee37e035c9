import {AppState} from 'react-native';
import {filter, fromEventPattern, merge} from 'rxjs';

const fromAppState = type =>
    fromEventPattern(
        listener => AppState.addEventListener(type, listener),
        (_, subscription) => subscription.remove()
    );

export const appIsVisible = () => AppState.currentState !== 'background';

// Quick settings can switch Location without pausing the app, which only loses the focus.
export const appResumes$ = merge(
    fromAppState('change').pipe(filter(state => state === 'active')),
    fromAppState('focus')
);
