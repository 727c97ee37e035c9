import {flipSign} from '../../utils/number';
import Field from './Field';
import IconButton from './IconButton';

/** A `signed` field has a sign button, since some number keyboards have no minus key. */
const NumberField = ({signed, signLabel = 'Switch sign', value, onChangeText, ...props}) => (
    <Field
        keyboardType="numeric"
        value={value}
        onChangeText={onChangeText}
        trailing={
            signed && (
                <IconButton
                    icon="plus-minus-variant"
                    label={signLabel}
                    color="muted"
                    onPress={() => onChangeText(flipSign(value))}
                />
            )
        }
        {...props}
    />
);

export default NumberField;
