import { Pressable, StyleSheet } from 'react-native';

/** A button that shows when it is pressed or disabled. `onPress` is called with no arguments. */
export default function Touchable({ style, disabled, onPress, role = 'button', ...rest }) {
    // A browser presses only real buttons with the space bar.
    const onKeyDown = (event) => {
        if (event.key !== ' ') return;
        event.preventDefault();
        onPress();
    };
    return (
        <Pressable
            role={role}
            disabled={Boolean(disabled)}
            onPress={() => onPress?.()}
            onKeyDown={role === 'button' ? undefined : onKeyDown}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
