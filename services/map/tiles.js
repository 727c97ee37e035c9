import {LogManager, TransformRequestManager} from '@maplibre/maplibre-react-native';
import {Observable} from 'rxjs';
import baseStyle from '../../assets/map/style.json';
import {USER_AGENT} from '../../utils/userAgent';

// Shortbread tiles end here; closer views enlarge them.
const LAST_TILE_ZOOM = 14;

// Empty layers of the style, for the app's own layers to be put in front of or behind.
export const BELOW_TILES = 'slot-below-fills';
export const BELOW_LABELS = 'slot-below-labels';

/** The style as JSON. MapLibre fetches tiles afresh, failed ones too, for a new `sourceId`. */
export const buildStyle = (tileUrl, sourceId) =>
    JSON.stringify({
        ...baseStyle,
        sources: {[sourceId]: {type: 'vector', tiles: [tileUrl], maxzoom: LAST_TILE_ZOOM}},
        layers: baseStyle.layers.map(layer =>
            layer['source-layer'] ? {...layer, source: sourceId} : layer
        )
    });

export const nameAppToTileServer = () =>
    TransformRequestManager.addHeader({
        id: 'user-agent',
        name: 'User-Agent',
        value: USER_AGENT
    });

/**
 * The source id of each tile that fails. Android tells of that only in its log, and takes a tile
 * that is merely absent (204, 404) as an empty one.
 */
export const failedSources$ = new Observable(subscriber => {
    LogManager.onLog(({message}) => {
        const [, sourceId] = /Failed to load tile \S+ for source ([^:]+):/.exec(message) ?? [];
        if (sourceId) {
            subscriber.next(sourceId);
        }
        return Boolean(sourceId);
    });
});
