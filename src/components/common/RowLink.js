import { StyleSheet } from 'react-native';
import { TOUCH } from '../../theme/theme';
import Text from './Text';
import Touchable from './Touchable';

/** A worded action at the end of a row. */
export default function RowLink({ label, ...rest }) {
    return (
        <Touchable style={styles.link} {...rest}>
            <Text variant="strong" tone="primary">
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    link: { minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: 14 },
});
