// What every component is built from. A Box that needs `onLayout` must be a View instead, and one
// that holds an absolute child must say `position: 'relative'`, which costs a browser too much to be the default.
import { Pressable } from 'react-native';

export { View as Box, Text as Words } from 'react-native';

const PRESSED = { opacity: 0.6 };

export const Press = ({ style, ...rest }) => (
    <Pressable style={({ pressed }) => [style, pressed && PRESSED]} {...rest} />
);
