import {StyleSheet} from 'react-native';
import Icon from './Icon';
import Touchable from './Touchable';
import {colors, radius, shadow, TOUCH_SIZE} from './theme';

/** A round button named by `label`. A `floating` one is white with a shadow, for over the map. */
const IconButton = ({icon, label, color = 'text', floating, disabled, style, ...props}) => (
    <Touchable
        aria-label={label}
        disabled={disabled}
        style={[styles.button, floating && styles.floating, style]}
        {...props}>
        <Icon name={icon} color={disabled ? 'outline' : color} />
    </Touchable>
);

const styles = StyleSheet.create({
    button: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        alignItems: 'center',
        borderRadius: radius.pill
    },
    floating: {backgroundColor: colors.white, ...shadow}
});

export default IconButton;
