import {Camera, Map as MapView} from '@maplibre/maplibre-react-native';
import {StyleSheet} from 'react-native';
import {toPoint, ZOOM_RANGE} from '../../../../services/map';
import Marker from './Marker';
import OfflineGround from './OfflineGround';

/** North is always up, so the heading arrow points the way that the session will go. */
const BaseMap = ({mapRef, camera, cameraRef, tiles, live, onTap, onLongPress}) => {
    const reportView = ({nativeEvent}) => camera.viewChanged(nativeEvent);
    // The end of a fling that a button cut short is not a new pan.
    const reportRest = ({nativeEvent: {center, zoom}}) => camera.viewChanged({center, zoom});
    return (
        <MapView
            ref={mapRef}
            testID="map"
            style={StyleSheet.absoluteFill}
            mapStyle={tiles.mapStyle}
            touchRotate={false}
            touchPitch={false}
            attribution={false}
            logo={false}
            compass={false}
            onPress={({nativeEvent}) => onTap(toPoint(nativeEvent.lngLat))}
            onLongPress={({nativeEvent}) => onLongPress(toPoint(nativeEvent.lngLat))}
            onRegionWillChange={reportView}
            onRegionIsChanging={reportView}
            onRegionDidChange={reportRest}
            onDidFinishLoadingStyle={camera.mapLoaded}
            onDidFinishRenderingMapFully={tiles.onDrawn}>
            <Camera
                ref={cameraRef}
                initialViewState={camera.initialViewState}
                minZoom={ZOOM_RANGE.min}
                maxZoom={ZOOM_RANGE.max}
            />
            <Marker camera={camera} live={live} />
            {tiles.unavailable && <OfflineGround />}
        </MapView>
    );
};

export default BaseMap;
