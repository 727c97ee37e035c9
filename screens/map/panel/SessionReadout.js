import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {formatPoint} from '../../../utils/point';
import {formatDistance, formatElapsed, formatSpeed} from '../../../utils/units';
import {colors, radius, space, Text} from '../../components';

const Tile = memo(({caption, value, testID}) => (
    <View accessible style={styles.tile}>
        <Text testID={testID} size="heading">
            {value}
        </Text>
        <Text size="caption" color="muted">
            {caption}
        </Text>
    </View>
));

/** The only part of the panel that a tick re-renders. */
const SessionReadout = () => {
    const session = useSelector(state => state.session);
    const unit = useSelector(state => state.settings.speedUnit);
    return (
        <>
            <Text testID="session-position" size="heading">
                {formatPoint(session.current)}
            </Text>
            <View style={styles.tiles}>
                <Tile
                    testID="session-elapsed"
                    caption="Elapsed"
                    value={formatElapsed(session.elapsedMs)}
                />
                <Tile
                    testID="session-distance"
                    caption="Distance"
                    value={formatDistance(session.distanceM, unit)}
                />
                <Tile
                    testID="session-speed"
                    caption="Speed"
                    value={formatSpeed(session.speedKmh, unit)}
                />
                <Tile testID="session-bearing" caption="Bearing" value={`${session.bearingDeg}°`} />
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
    tile: {
        flexGrow: 1,
        minWidth: '48%',
        paddingVertical: space.xs,
        paddingHorizontal: space.m,
        borderRadius: radius.tile,
        backgroundColor: colors.tint
    }
});

export default SessionReadout;
