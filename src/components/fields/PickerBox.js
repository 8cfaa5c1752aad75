import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { useBoxStyles } from './boxStyles';

/** Looks like a field, and opens a picker. */
export default function PickerBox({ label, text, icon = 'expand', error, onPress }) {
    const styles = useBoxStyles();
    return (
        <Touchable
            aria-label={`${label}: ${text ?? 'None'}`}
            onPress={onPress}
            style={[styles.box, styles.row, error && styles.invalid]}
        >
            <Text fill variant="input" tone={text ? 'text' : 'soft'}>
                {text ?? 'None'}
            </Text>
            <Icon name={icon} tone="soft" size={18} />
        </Touchable>
    );
}
