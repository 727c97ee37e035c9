import {StyleSheet, View} from 'react-native';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import {colors, radius, shadow, space} from './theme';

/**
 * A small pill inside a full-size touch target, which Paper's 32 dp Chip lacks.
 * A `floating` one has a shadow, for over the map; a `narrow` one shares a tight row.
 */
const Chip = ({label, icon, selected, floating, narrow, ...props}) => {
    const ink = selected ? 'primaryDark' : 'text';
    return (
        <Touchable aria-label={label} selected={selected} {...props}>
            <View
                style={[
                    styles.pill,
                    narrow && styles.narrow,
                    floating && styles.floating,
                    selected && styles.selected
                ]}>
                {icon && <Icon name={icon} size={18} color={selected ? ink : 'muted'} />}
                <Text
                    size="caption"
                    weight="medium"
                    color={ink}
                    numberOfLines={1}
                    style={styles.label}>
                    {label}
                </Text>
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        minHeight: 36,
        paddingHorizontal: space.m,
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.white
    },
    narrow: {paddingHorizontal: space.xs},
    floating: {borderColor: colors.white, ...shadow},
    selected: {borderColor: colors.primary, backgroundColor: colors.tint},
    label: {flexShrink: 1}
});

export default Chip;
