import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { fullName, shortName } from '../../utils/common/names';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** `spelledOut` is for a student whose short name is a classmate's too. */
export default memo(function NameCell({ student, spelledOut, onOpen }) {
    return (
        <Touchable aria-label={fullName(student)} onPress={() => onOpen(student)} style={styles.cell}>
            <Text variant="small" numberOfLines={2}>
                {(spelledOut ? fullName : shortName)(student)}
            </Text>
        </Touchable>
    );
});

const styles = StyleSheet.create({ cell: { flex: 1, justifyContent: 'center' } });
