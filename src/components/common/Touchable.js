import { StyleSheet } from 'react-native';
import { pressable } from './primitives';

/** A control that shows when it is pressed or disabled. `onPress` is called with no arguments. */
export default function Touchable({ style, disabled, onPress, role = 'button', ...rest }) {
    return pressable({
        ...rest,
        role,
        disabled: Boolean(disabled),
        onPress: () => onPress?.(),
        style: [style, disabled && styles.disabled],
    });
}

const styles = StyleSheet.create({ disabled: { opacity: 0.45 } });
