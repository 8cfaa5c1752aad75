import { StyleSheet } from 'react-native';
import { Press } from './primitives';

/** A control that shows when it is pressed or disabled. `onPress` is called with no arguments. */
export default function Touchable({ style, disabled, onPress, role = 'button', ...rest }) {
    return (
        <Press
            role={role}
            disabled={Boolean(disabled)}
            onPress={() => onPress?.()}
            style={[style, disabled && styles.disabled]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.45 } });
