import {StyleSheet, View} from 'react-native';
import {hostOf} from '../../../utils/addresses';
import {DEFAULT_SOURCES} from '../../../utils/sources';
import {Button, Field, Notice, space} from '../../components';
import {ADDRESS_FIELDS} from './addressFields';
import useAddressCheck from './useAddressCheck';

const AddressField = ({name, text, onChangeText}) => {
    const {label, testID, hint, read, check} = ADDRESS_FIELDS[name];
    const builtIn = DEFAULT_SOURCES[name];
    const {address, error} = read(text);
    const addressToTest = error ? null : (address ?? builtIn);
    const {outcome, run} = useAddressCheck(check, addressToTest);
    return (
        <View style={styles.group}>
            <Field
                label={label}
                testID={testID}
                value={text}
                placeholder={builtIn ? 'Default' : 'None'}
                inputMode="url"
                autoComplete="off"
                error={error}
                hint={builtIn ? `${hint} The default is ${hostOf(builtIn)}.` : hint}
                onChangeText={onChangeText}
            />
            {Boolean(addressToTest) && (
                <Button
                    kind="tonal"
                    small
                    label="Test"
                    aria-label={`Test ${label.toLowerCase()}`}
                    style={styles.test}
                    onPress={run}
                />
            )}
            {outcome && <Notice {...outcome} />}
        </View>
    );
};

const styles = StyleSheet.create({
    group: {gap: space.s},
    test: {alignSelf: 'flex-start', paddingHorizontal: space.xl}
});

export default AddressField;
