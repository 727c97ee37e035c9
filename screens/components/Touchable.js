import {Pressable, StyleSheet} from 'react-native';
import {TOUCH_SIZE} from './theme';

/** The base of every control: big enough for a thumb, and dimmed while pressed. */
const Touchable = ({selected, style, ...props}) => (
    <Pressable
        role="button"
        aria-selected={selected}
        style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
        {...props}
    />
);

const styles = StyleSheet.create({
    target: {minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: 'center'},
    pressed: {opacity: 0.6}
});

export default Touchable;
