import {StyleSheet, View} from 'react-native';
import Text from './Text';
import Touchable from './Touchable';
import {colors, radius, space} from './theme';

/** A switch between a few choices. `labels` maps each value to its words. */
const Segments = ({labels, value, onChange, style}) => (
    <View style={[styles.track, style]}>
        {Object.entries(labels).map(([choice, label]) => (
            <Touchable
                key={choice}
                selected={choice === value}
                style={[styles.segment, choice === value && styles.selected]}
                onPress={() => onChange(choice)}>
                <Text weight="medium" color={choice === value ? 'primaryDark' : 'muted'}>
                    {label}
                </Text>
            </Touchable>
        ))}
    </View>
);

const styles = StyleSheet.create({
    track: {
        flexDirection: 'row',
        padding: space.xs,
        borderRadius: radius.pill,
        backgroundColor: colors.page
    },
    segment: {
        flexGrow: 1,
        alignItems: 'center',
        paddingHorizontal: space.m,
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: 'transparent'
    },
    selected: {borderColor: colors.primary, backgroundColor: colors.tint}
});

export default Segments;
