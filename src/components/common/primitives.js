// What every component is built from. None has hooks, so Text, Touchable and Stack call theirs as functions,
// which spares React a component for each. A Box that needs `onLayout` must be a View instead, and one that
// holds an absolute child must say `position: 'relative'`, which costs a browser too much to be the default.
import { KeyboardAvoidingView, Pressable, ScrollView, Text, View } from 'react-native';

const PRESSED = { opacity: 0.6 };

export const Box = View;

export const box = (props) => <View {...props} />;

// React Native ignores `aria-live` on text, and has no `aria-current`.
export const words = ({ 'aria-live': live, ...rest }) => <Text accessibilityLiveRegion={live} {...rest} />;

export const pressable = ({ style, 'aria-current': current, ...rest }) => (
    <Pressable aria-selected={current} style={({ pressed }) => [style, pressed && PRESSED]} {...rest} />
);

export const Scroller = (props) => <ScrollView keyboardShouldPersistTaps="handled" {...props} />;

// Drawn edge to edge, Android no longer makes room for the keyboard by itself.
export const AboveKeyboard = (props) => <KeyboardAvoidingView behavior="padding" {...props} />;
