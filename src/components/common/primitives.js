// What every component is built from. A Box that needs `onLayout` must be a View instead, and one
// that holds an absolute child must say `position: 'relative'`, which costs a browser too much to be the default.
import { KeyboardAvoidingView, Pressable, ScrollView, Text } from 'react-native';

export { View as Box } from 'react-native';

const PRESSED = { opacity: 0.6 };

// React Native ignores `aria-live` on text, and has no `aria-current`.
export const Words = ({ 'aria-live': live, ...rest }) => <Text accessibilityLiveRegion={live} {...rest} />;

export const Scroller = (props) => <ScrollView keyboardShouldPersistTaps="handled" {...props} />;

// Drawn edge to edge, Android no longer makes room for the keyboard by itself.
export const AboveKeyboard = (props) => <KeyboardAvoidingView behavior="padding" {...props} />;

export const Press = ({ style, 'aria-current': current, ...rest }) => (
    <Pressable aria-selected={current} style={({ pressed }) => [style, pressed && PRESSED]} {...rest} />
);
