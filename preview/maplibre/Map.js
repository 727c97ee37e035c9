import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {MapContext} from './context';
import {createMap, readStyle} from './createMap';
import {watchPresses} from './presses';

const REGION_EVENTS = {
    movestart: 'onRegionWillChange',
    move: 'onRegionIsChanging',
    moveend: 'onRegionDidChange'
};

const connect = (map, emit, signal) => {
    Object.entries(REGION_EVENTS).forEach(([webName, name]) =>
        map.on(webName, ({originalEvent}) =>
            emit(name, {
                center: map.getCenter().wrap().toArray(),
                zoom: map.getZoom(),
                userInteraction: Boolean(originalEvent)
            })
        )
    );
    const element = map.getCanvasContainer();
    const emitPress =
        name =>
        ({clientX, clientY}) => {
            const {left, top} = map.getCanvas().getBoundingClientRect();
            const point = [clientX - left, clientY - top];
            emit(name, {lngLat: map.unproject(point).toArray(), point});
        };
    return watchPresses(element, {
        onTap: emitPress('onPress'),
        onLongPress: emitPress('onLongPress'),
        signal
    });
};

export const Map = ({ref, mapStyle, style, testID, children, ...props}) => {
    const container = useRef(null);
    const latest = useRef(props);
    const [view, setView] = useState(null);
    const [loaded, setLoaded] = useState(null);
    latest.current = props;
    const emit = useRef((name, nativeEvent) => latest.current[name]?.({nativeEvent})).current;

    useEffect(() => {
        const map = createMap(container.current, latest.current);
        const listeners = new AbortController();
        setView({map, touch: connect(map, emit, listeners.signal)});
        // For the tests to see what is drawn.
        window.previewMap = map;
        return () => {
            listeners.abort();
            map.remove();
        };
    }, [emit]);

    useEffect(() => {
        if (!view) {
            return undefined;
        }
        const {map} = view;
        // As on Android, this comes once for each style, and a failed tile counts as loaded.
        const reportFullRender = () => {
            if (map.isStyleLoaded() && map.areTilesLoaded()) {
                map.off('render', reportFullRender);
                emit('onDidFinishRenderingMapFully');
            }
        };
        const reportStyle = () => {
            setLoaded({...view});
            map.on('render', reportFullRender);
        };
        map.once('style.load', reportStyle);
        map.setStyle(readStyle(mapStyle), {diff: false});
        return () => {
            map.off('style.load', reportStyle);
            map.off('render', reportFullRender);
        };
    }, [view, mapStyle, emit]);

    useEffect(() => {
        if (loaded) {
            emit('onDidFinishLoadingStyle');
        }
    }, [loaded, emit]);

    useImperativeHandle(ref, () => ({
        // As on Android, the answer is for the copy of the world that is nearest the centre.
        project: async ([longitude, latitude]) => {
            const turns = Math.round((view.map.getCenter().lng - longitude) / 360);
            const {x, y} = view.map.project([longitude + 360 * turns, latitude]);
            return [x, y];
        }
    }));

    return (
        <View style={style}>
            <View ref={container} testID={testID} style={styles.map} />
            {loaded && <MapContext value={loaded}>{children}</MapContext>}
        </View>
    );
};

const styles = StyleSheet.create({map: {flex: 1}});
