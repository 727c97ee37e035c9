import {useCallback, useEffect, useMemo, useReducer} from 'react';
import {useSelector} from 'react-redux';
import {buildStyle, failedSources$, nameAppToTileServer} from '../../../../services/map';
import {DEFAULT_SOURCES} from '../../../../utils/sources';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60000;
// A failure can be logged just after the map says that it is drawn.
const QUIET_MS = 1000;

const sourceIdOf = ({load}) => `tiles-${load}`;

const firstState = url => ({url, load: 0, outcome: 'loading', failing: false, retries: 0});

const reload = state => ({...state, load: state.load + 1, outcome: 'loading'});

const CHANGES = {
    addressChanged: (state, url) =>
        url === state.url ? state : {...reload(state), url, retries: 0},
    tileFailed: (state, sourceId) =>
        sourceId === sourceIdOf(state) && state.outcome !== 'failed'
            ? {...state, outcome: 'failed', failing: true}
            : state,
    drawn: state => (state.outcome === 'loading' ? {...state, outcome: 'drawn'} : state),
    retried: state => ({...reload(state), retries: state.retries + 1}),
    recovered: state => ({...state, failing: false, retries: 0}),
    wentOffline: state => ({...state, retries: 0})
};

const applyChange = (state, [name, value]) => CHANGES[name](state, value);

/**
 * The style to show, and whether its tiles are out of reach. MapLibre never asks again for a
 * refused tile and has no event for one that returns. So after a failure the style is loaded
 * afresh, less and less often, until one load is drawn in full with no failure.
 */
const useTiles = () => {
    const tileUrl = useSelector(({settings}) => settings.tileUrl ?? DEFAULT_SOURCES.tileUrl);
    const online = useSelector(({connectivity}) => connectivity.online);
    const [state, change] = useReducer(applyChange, tileUrl, firstState);
    const {url, outcome, failing, retries} = state;
    const sourceId = sourceIdOf(state);

    useEffect(() => {
        nameAppToTileServer();
        const subscription = failedSources$.subscribe(id => change(['tileFailed', id]));
        return () => subscription.unsubscribe();
    }, []);

    useEffect(() => change(['addressChanged', tileUrl]), [tileUrl]);

    useEffect(() => {
        let timer;
        if (!online) {
            change(['wentOffline']);
        } else if (outcome === 'failed') {
            const delay = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** retries);
            timer = setTimeout(() => change(['retried']), delay);
        } else if (outcome === 'drawn' && failing) {
            timer = setTimeout(() => change(['recovered']), QUIET_MS);
        }
        return () => clearTimeout(timer);
    }, [online, outcome, failing, retries]);

    return {
        mapStyle: useMemo(() => buildStyle(url, sourceId), [url, sourceId]),
        online,
        unavailable: failing || !online,
        onDrawn: useCallback(() => change(['drawn']), [])
    };
};

export default useTiles;
