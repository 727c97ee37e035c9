import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {messageDismissed} from '../../reducers/message_reducer';
import Text from './Text';
import {colors, CONTENT_MAX_WIDTH, radius, shadow, space} from './theme';

const readingTimeMs = text => Math.max(3000, text.length * 60);

/**
 * The passing message. Paper's Snackbar would cover Start and Stop and take their touches, so this
 * one sits at the top and lets touches through.
 */
const MessageBar = () => {
    const dispatch = useDispatch();
    const insets = useSafeAreaInsets();
    const {text, count} = useSelector(state => state.message);
    useEffect(() => {
        if (text) {
            const timer = setTimeout(() => dispatch(messageDismissed()), readingTimeMs(text));
            return () => clearTimeout(timer);
        }
    }, [dispatch, text, count]);
    return (
        <View role="status" aria-live="polite" style={[styles.area, {top: insets.top + space.s}]}>
            {Boolean(text) && (
                <Text size="caption" weight="medium" color="white" style={styles.message}>
                    {text}
                </Text>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    area: {
        position: 'absolute',
        left: space.m,
        right: space.m,
        alignItems: 'center',
        pointerEvents: 'none'
    },
    message: {
        width: '100%',
        maxWidth: CONTENT_MAX_WIDTH,
        paddingHorizontal: space.l,
        paddingVertical: 15,
        borderRadius: radius.tile,
        backgroundColor: colors.text,
        ...shadow
    }
});

export default MessageBar;
