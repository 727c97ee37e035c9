import {StyleSheet, View} from 'react-native';
import Text from './Text';
import {colors, radius, space} from './theme';

/** A white card on a Page, perhaps under a section title. A `flush` one holds full-width rows. */
const Card = ({title, flush, children}) => (
    <View style={styles.section}>
        {Boolean(title) && (
            <Text
                role="heading"
                size="caption"
                weight="semiBold"
                color="muted"
                style={styles.title}>
                {title}
            </Text>
        )}
        <View style={[styles.card, !flush && styles.padded]}>{children}</View>
    </View>
);

const styles = StyleSheet.create({
    section: {gap: space.s},
    title: {paddingHorizontal: space.l, letterSpacing: 0.6, textTransform: 'uppercase'},
    card: {
        borderRadius: radius.card,
        backgroundColor: colors.white,
        boxShadow: '0 2px 10px rgba(5, 9, 22, 0.06)'
    },
    padded: {gap: space.m, padding: space.l}
});

export default Card;
