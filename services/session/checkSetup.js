import dayjs from 'dayjs';
import {setupChecked} from '../../reducers/setup_reducer';
import {store} from '../../store';
import {readPermissions, sessionService} from '../phone';

/** Refreshes `state.setup`. With no session live, it also removes leftover test providers. */
export const checkSetup = async () => {
    const [mocking, permissions] = await Promise.all([
        sessionService.checkSetup(),
        readPermissions()
    ]);
    store.dispatch(setupChecked({...mocking, ...permissions, checkedAt: dayjs().toISOString()}));
};
