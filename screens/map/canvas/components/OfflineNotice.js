import {StyleSheet, View} from 'react-native';
import {colors, Icon, radius, shadow, space, Text} from '../../../components';

const OfflineNotice = ({online, brief}) => (
    <View role="alert" aria-live="polite" style={styles.notice}>
        <Icon name="cloud-off-outline" size={18} />
        <View style={styles.words}>
            <Text size="caption" weight="semiBold" maxFontSizeMultiplier={brief ? 1.3 : 0}>
                Map unavailable offline
            </Text>
            {!brief && (
                <Text size="caption" color="muted">
                    {online
                        ? 'No tiles from the server. Trying again.'
                        : 'Coordinates and bookmarks still work.'}
                </Text>
            )}
        </View>
    </View>
);

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        paddingHorizontal: space.m,
        paddingVertical: space.xs,
        borderRadius: radius.tile,
        backgroundColor: colors.white,
        ...shadow
    },
    words: {flexShrink: 1}
});

export default OfflineNotice;
