import {memo} from 'react';
import {Text as NativeText} from 'react-native';
import {colors, fonts, typeScale} from './theme';

/** `size` is a key of typeScale, `weight` of fonts and `color` of colors. */
const Text = ({size = 'body', weight, color = 'text', style, ...props}) => (
    <NativeText
        style={[typeScale[size], fonts[weight], {color: colors[color]}, style]}
        {...props}
    />
);

export default memo(Text);
