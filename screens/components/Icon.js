import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import {memo} from 'react';
import {colors} from './theme';

/** A picture beside words. Screen readers skip it, so the words must say it all. */
const Icon = ({name, size = 24, color = 'muted', style}) => (
    <MaterialDesignIcons
        aria-hidden
        allowFontScaling={false}
        name={name}
        size={size}
        color={colors[color]}
        style={style}
    />
);

export default memo(Icon);
