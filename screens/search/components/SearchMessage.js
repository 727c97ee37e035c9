import {StyleSheet, View} from 'react-native';
import {space, Text} from '../../components';

/** What stands in the list when it has no rows. */
const SearchMessage = ({title, detail}) => (
    <View role="status" aria-live="polite" style={styles.message}>
        <Text weight="medium">{title}</Text>
        {Boolean(detail) && (
            <Text size="caption" color="muted">
                {detail}
            </Text>
        )}
    </View>
);

const styles = StyleSheet.create({
    message: {paddingHorizontal: space.l, paddingVertical: space.m}
});

export default SearchMessage;
