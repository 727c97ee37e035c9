import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Svg, {Circle, Path} from 'react-native-svg';
import {catchError, distinctUntilChanged, EMPTY, startWith, switchMap, timer} from 'rxjs';
import {bearingToOffset, toLngLat} from '../../../../services/map';
import {colors, radius, shadow, TOUCH_SIZE} from '../../../components';
import useHeadingDrag from '../hooks/useHeadingDrag';
import useStream from '../hooks/useStream';

const ORBIT = 56;
const KNOB_SIZE = 34;
const DIAL_SIZE = 2 * ORBIT + TOUCH_SIZE;
const SETTLE_MS = 80;
const SPOKEN_STEPS_DEG = {increment: 5, decrement: -5};
const SPOKEN_ACTIONS = Object.keys(SPOKEN_STEPS_DEG).map(name => ({name}));

// An overlay would trail behind a moving map, so it has no place until the map rests.
const watchPlace = (camera, mapRef, target) =>
    camera.view$.pipe(
        switchMap(() =>
            timer(SETTLE_MS).pipe(
                switchMap(() => mapRef.current.project(toLngLat(target))),
                // Before the map has loaded; its first move brings another try.
                catchError(() => EMPTY),
                startWith(null)
            )
        ),
        distinctUntilChanged()
    );

/** Lies over the map and not in it, where Android would swallow the touches around it. */
const HeadingArrow = ({camera, mapRef, target}) => {
    const place$ = useMemo(() => watchPlace(camera, mapRef, target), [camera, mapRef, target]);
    const place = useStream(place$, null);
    const {bearingDeg, gesture, turnBy} = useHeadingDrag(ORBIT);
    const {x, y} = bearingToOffset(bearingDeg, ORBIT);
    const handlePlace = {transform: [{translateX: x}, {translateY: y}]};
    const dialPlace = place && {left: place[0] - DIAL_SIZE / 2, top: place[1] - DIAL_SIZE / 2};

    return (
        <View style={[styles.dial, dialPlace ?? styles.away]}>
            <View style={styles.orbit} />
            {/* The detector moves with the handle, since it takes touches within its own bounds. */}
            <View style={handlePlace}>
                <GestureDetector gesture={gesture}>
                    <View
                        accessible
                        role="slider"
                        aria-label="Heading arrow"
                        aria-valuemin={0}
                        aria-valuemax={359}
                        aria-valuenow={Math.floor(bearingDeg)}
                        aria-valuetext={`${bearingDeg} degrees`}
                        accessibilityActions={SPOKEN_ACTIONS}
                        onAccessibilityAction={({nativeEvent}) =>
                            turnBy(SPOKEN_STEPS_DEG[nativeEvent.actionName] ?? 0)
                        }
                        style={styles.handle}>
                        <View style={[styles.knob, {transform: [{rotate: `${bearingDeg}deg`}]}]}>
                            <Svg width={KNOB_SIZE} height={KNOB_SIZE} viewBox="-17 -17 34 34">
                                <Circle r={15} fill={colors.primary} />
                                <Path d="M0 -9.5 7 7.5 0 4 -7 7.5Z" fill={colors.white} />
                            </Svg>
                        </View>
                    </View>
                </GestureDetector>
            </View>
        </View>
    );
};

const centred = {alignItems: 'center', justifyContent: 'center'};

const styles = StyleSheet.create({
    dial: {
        pointerEvents: 'box-none',
        position: 'absolute',
        width: DIAL_SIZE,
        height: DIAL_SIZE,
        ...centred
    },
    away: {left: -DIAL_SIZE, top: -DIAL_SIZE},
    orbit: {
        pointerEvents: 'none',
        position: 'absolute',
        width: 2 * ORBIT,
        height: 2 * ORBIT,
        borderRadius: ORBIT,
        borderWidth: 1.5,
        borderColor: colors.primary,
        opacity: 0.45
    },
    handle: {width: TOUCH_SIZE, height: TOUCH_SIZE, ...centred},
    knob: {
        pointerEvents: 'none',
        borderRadius: radius.pill,
        backgroundColor: colors.white,
        ...shadow
    }
});

export default HeadingArrow;
