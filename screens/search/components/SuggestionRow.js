import {StyleSheet, View} from 'react-native';
import {colors, Icon, radius, space, Text, Touchable} from '../../components';

const SuggestionRow = ({icon = 'map-marker-outline', name, detail, country, onPress}) => {
    const secondLine = [detail, country === name ? '' : country].filter(Boolean).join(' · ');
    return (
        <Touchable testID="suggestion" style={styles.row} onPress={onPress}>
            <View style={styles.badge}>
                <Icon name={icon} size={20} color="primary" />
            </View>
            <View style={styles.words}>
                <Text weight="medium" numberOfLines={2}>
                    {name}
                </Text>
                {secondLine !== '' && (
                    <Text size="caption" color="muted" numberOfLines={3}>
                        {secondLine}
                    </Text>
                )}
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.m,
        minHeight: 56,
        paddingHorizontal: space.m,
        paddingVertical: space.xs
    },
    badge: {padding: space.s, borderRadius: radius.pill, backgroundColor: colors.tint},
    words: {flex: 1}
});

export default SuggestionRow;
