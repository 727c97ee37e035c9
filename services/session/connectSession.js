import {distinctUntilChanged, filter, share, startWith} from 'rxjs';
import {connectivityChanged} from '../../reducers/connectivity_reducer';
import {messageShown} from '../../reducers/message_reducer';
import {selectSessionIsLive, sessionReported} from '../../reducers/session_reducer';
import {store} from '../../store';
import {STOPPED_MESSAGE} from '../../utils/sessionMessages';
import {appIsVisible, appResumes$, online$, sessionService, snapshots$} from '../phone';
import {checkSetup} from './checkSetup';
import {needsTopUp, planStretchAfter} from './track';

// Snapshots that queued up while JavaScript was frozen all ask for the same stretch.
const askForSameStretch = (one, other) =>
    one.plan.id === other.plan.id && one.lastPlanned.index === other.lastPlanned.index;

// The service answers each top-up with a snapshot, so the track grows until it is long enough.
const topUp = ({plan, lastPlanned}) =>
    sessionService.extend(plan.id, planStretchAfter(plan, lastPlanned));

const worthShowing = ({state}) => appIsVisible() || state !== store.getState().session.state;

const show = snapshot => {
    const wasLive = selectSessionIsLive(store.getState());
    store.dispatch(sessionReported(snapshot));
    if (wasLive && !selectSessionIsLive(store.getState())) {
        // Finds out whether Android let the providers go.
        checkSetup();
        if (snapshot.state === 'idle') {
            store.dispatch(messageShown(STOPPED_MESSAGE));
        }
    }
};

const catchUp = () => {
    sessionService.requestSnapshot();
    checkSetup();
};

/** Ties the store to the phone. Call it once, outside React, so that it outlasts the Activity. */
export const connectSession = () => {
    const ticks$ = snapshots$.pipe(share());
    ticks$.pipe(filter(needsTopUp), distinctUntilChanged(askForSameStretch)).subscribe(topUp);
    ticks$.pipe(filter(worthShowing)).subscribe(show);
    appResumes$.pipe(startWith('load')).subscribe(catchUp);
    online$.subscribe(online => store.dispatch(connectivityChanged(online)));
};
