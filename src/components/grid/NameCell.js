import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useLocal } from '../../hooks/useLocal';
import { textScale } from '../../services/device';
import { NAME_ORDER } from '../../store/selectors';
import { fullName, shortName } from '../../utils/common/names';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const ROOM_FOR_A_FULL_NAME = 130;

/** The last name is cut to a letter only where room is short and it isn't needed to find the student. */
export default memo(function NameCell({ student, width, hasNamesake, onOpen }) {
    const [order] = useLocal(NAME_ORDER);
    const spelledOut = hasNamesake || order === 'lastName' || width >= ROOM_FOR_A_FULL_NAME * textScale();
    return (
        <Touchable aria-label={fullName(student)} onPress={() => onOpen(student)} style={styles.cell}>
            <Text variant="small" numberOfLines={2}>
                {(spelledOut ? fullName : shortName)(student)}
            </Text>
        </Touchable>
    );
});

const styles = StyleSheet.create({ cell: { flex: 1, justifyContent: 'center' } });
