import {Pressable as WebPressable} from 'react-native-web';

// Android lets a button be "selected". On the web the same state is called "pressed".
export const Pressable = ({'aria-selected': selected, ...props}) => (
    <WebPressable aria-pressed={selected} {...props} />
);
