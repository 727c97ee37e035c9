import {StyleSheet, View} from 'react-native';
import {Button, Icon, space, Text} from '../../components';

const CheckRow = ({testID, title, passed, advice, fixLabel, onFix}) => (
    <View testID={testID} style={styles.row}>
        <Icon
            name={passed ? 'check-circle' : 'close-circle'}
            color={passed ? 'primary' : 'error'}
        />
        <View style={styles.body}>
            <View accessible>
                <Text weight="medium">{title}</Text>
                <Text size="caption" color={passed ? 'muted' : 'error'}>
                    {passed ? 'Passed' : `Failed. ${advice}`}
                </Text>
            </View>
            {!passed && (
                <Button small kind="tonal" label={fixLabel} style={styles.fix} onPress={onFix} />
            )}
        </View>
    </View>
);

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: space.m},
    body: {flex: 1, gap: space.s},
    fix: {alignSelf: 'flex-start'}
});

export default CheckRow;
