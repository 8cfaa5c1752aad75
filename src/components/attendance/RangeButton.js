import { StyleSheet } from 'react-native';
import { TOUCH } from '../../theme/theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

export default function RangeButton({ label, onPress }) {
    return (
        <Touchable onPress={onPress} style={styles.button}>
            <Text variant="smallStrong" tone="primary">
                {label}
            </Text>
            <Icon name="expand" tone="primary" size={16} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        gap: 4,
        minHeight: TOUCH,
        maxWidth: '100%',
        marginVertical: -12,
    },
});
