import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {distinctUntilChanged, map} from 'rxjs';
import {screenDistance} from '../../../../services/map';
import {colors} from '../../../components';
import useStream from '../hooks/useStream';

const ARMS = 'M0 -13V-4M0 4V13M-13 0H-4M4 0H13';
const ON_MARKER_DP = 3;

/** Marks the middle of the clear area, unless the marker is already there. */
const Crosshair = ({camera, target}) => {
    const onMarker$ = useMemo(
        () =>
            camera.view$.pipe(
                map(
                    ({center, zoom}) =>
                        Boolean(target) && screenDistance(center, target, zoom) < ON_MARKER_DP
                ),
                distinctUntilChanged()
            ),
        [camera, target]
    );
    const onMarker = useStream(onMarker$, true);

    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.middle]}>
            {!onMarker && (
                <Svg testID="crosshair" width={32} height={32} viewBox="-16 -16 32 32">
                    <Path d={ARMS} stroke={colors.white} strokeWidth={5} strokeLinecap="round" />
                    <Path d={ARMS} stroke={colors.text} strokeWidth={2} strokeLinecap="round" />
                </Svg>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    middle: {pointerEvents: 'none', alignItems: 'center', justifyContent: 'center'}
});

export default Crosshair;
