import {StyleSheet, View} from 'react-native';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';
import {colors, radius, space} from './theme';

const TONES = {
    info: {fill: colors.tint, ink: 'primaryDark', icon: 'information-outline'},
    warning: {fill: colors.warningTint, ink: 'warning', icon: 'alert-outline'},
    error: {fill: colors.errorTint, ink: 'error', icon: 'alert-circle-outline'}
};

/** A tinted message with a `title`, a `detail` or both, and perhaps an `action`: {label, onPress}. */
const Notice = ({tone = 'info', icon, title, detail, action, style, testID}) => {
    const {fill, ink, icon: toneIcon} = TONES[tone];
    return (
        <View testID={testID} style={[styles.notice, {backgroundColor: fill}, style]}>
            <View
                role={tone === 'info' ? undefined : 'alert'}
                aria-live="polite"
                style={styles.message}>
                <Icon name={icon ?? toneIcon} size={20} color={ink} />
                <View style={styles.words}>
                    {Boolean(title) && (
                        <Text size="caption" weight="semiBold" color={ink}>
                            {title}
                        </Text>
                    )}
                    {Boolean(detail) && (
                        <Text size="caption" color={ink}>
                            {detail}
                        </Text>
                    )}
                </View>
            </View>
            {action && <Button kind="text" small color={ink} style={styles.action} {...action} />}
        </View>
    );
};

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        borderRadius: radius.tile
    },
    message: {
        flexGrow: 1,
        flexBasis: 170,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        paddingHorizontal: space.m,
        paddingVertical: space.s
    },
    words: {flex: 1},
    action: {marginLeft: 'auto'}
});

export default Notice;
