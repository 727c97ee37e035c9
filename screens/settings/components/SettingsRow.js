import {StyleSheet} from 'react-native';
import {Icon, space, Text, Touchable} from '../../components';

const SettingsRow = ({icon, label, destructive, disabled, onPress}) => {
    const ink = destructive ? 'error' : 'text';
    return (
        <Touchable disabled={disabled} style={styles.row} onPress={onPress}>
            <Icon name={icon} color={destructive && !disabled ? ink : 'muted'} />
            <Text color={disabled ? 'muted' : ink} style={styles.label}>
                {label}
            </Text>
            {!destructive && <Icon name="chevron-right" />}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.l},
    label: {flex: 1}
});

export default SettingsRow;
