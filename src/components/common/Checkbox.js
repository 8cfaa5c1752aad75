import { StyleSheet } from 'react-native';
import { TOUCH } from '../../theme/theme';
import CheckMark from './CheckMark';
import Touchable from './Touchable';

/** A tick of its own at the start of a row that does something else. */
export default function Checkbox({ label, value, onChange }) {
    return (
        <Touchable
            role="checkbox"
            aria-checked={value}
            aria-label={label}
            onPress={() => onChange(!value)}
            style={styles.target}
        >
            <CheckMark checked={value} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    // It overlaps the row's own padding, so that the target is wide and the words stay close.
    target: {
        width: 50,
        minHeight: TOUCH,
        alignSelf: 'stretch',
        justifyContent: 'center',
        paddingLeft: 16,
        marginRight: -16,
        zIndex: 1,
    },
});
