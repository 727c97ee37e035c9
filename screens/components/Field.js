import {StyleSheet, View} from 'react-native';
import {TextInput} from 'react-native-paper';
import Icon from './Icon';
import Text from './Text';
import {colors, space, TOUCH_SIZE} from './theme';

const textInset = (icon, trailing) => ({
    paddingLeft: icon ? 40 : space.m,
    paddingRight: trailing ? TOUCH_SIZE : space.m
});

/**
 * A labelled text field with its error or hint below. `icon` leads the text and `trailing`, a
 * control, follows it. Other props, `ref` too, reach the input.
 */
const Field = ({label, icon, trailing, error, hint, style, ...props}) => (
    <View style={style}>
        <Text aria-hidden size="caption" weight="medium" color="muted">
            {label}
        </Text>
        <View style={styles.box}>
            <TextInput
                mode="outlined"
                dense
                aria-label={label}
                aria-invalid={Boolean(error)}
                error={Boolean(error)}
                autoCorrect={false}
                autoCapitalize="none"
                disableFullscreenUI
                placeholderTextColor={colors.muted}
                style={styles.input}
                contentStyle={[styles.text, textInset(icon, trailing)]}
                {...props}
            />
            {icon && <Icon name={icon} size={20} style={styles.icon} />}
            {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
        {Boolean(error || hint) && (
            <Text
                role={error ? 'alert' : undefined}
                accessibilityLiveRegion="polite"
                size="caption"
                color={error ? 'error' : 'muted'}
                style={styles.note}>
                {error || hint}
            </Text>
        )}
    </View>
);

const styles = StyleSheet.create({
    box: {justifyContent: 'center'},
    input: {backgroundColor: colors.white},
    text: {minWidth: 0, minHeight: TOUCH_SIZE},
    icon: {position: 'absolute', left: space.m, pointerEvents: 'none'},
    trailing: {position: 'absolute', right: 0},
    note: {marginTop: space.xs}
});

export default Field;
