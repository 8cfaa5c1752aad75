import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useOverlays } from '../../context/OverlayContext';
import { SPACE } from '../../theme/theme';
import { entryProblem, swapNames } from '../../utils/classLists/names';
import { fullName } from '../../utils/common/names';
import Checkbox from '../common/Checkbox';
import Columns from '../common/Columns';
import IconButton from '../common/IconButton';
import { Box } from '../common/primitives';
import Stack from '../common/Stack';
import Text from '../common/Text';
import FieldError from '../fields/FieldError';
import Input from '../fields/Input';
import MenuSheet from '../sheets/MenuSheet';

const PARTS = { firstName: 'First name', lastName: 'Last name' };

export default memo(function ReviewRow({ entry, onReplace }) {
    const { openSheet } = useOverlays();
    const name = fullName(entry);
    const update = (fields) => onReplace(entry.key, { ...entry, ...fields });
    const items = [
        { icon: 'swap', label: 'Swap first and last name', onPress: () => update(swapNames(entry)) },
        { icon: 'trash', label: 'Remove', danger: true, onPress: () => onReplace(entry.key, null) },
    ];
    return (
        <Stack row gap="none">
            <Checkbox label={`Add ${name}`} value={entry.ticked} onChange={(ticked) => update({ ticked })} />
            <Box style={styles.names}>
                <Columns minWidth={80} gap="xs">
                    {Object.entries(PARTS).map(([part, label]) => (
                        <Input
                            key={part}
                            label={`${label} ${entry.key + 1}`}
                            placeholder={label}
                            autoCorrect={false}
                            autoCapitalize="words"
                            value={entry[part]}
                            onChange={(text) => update({ [part]: text, ticked: true, note: undefined })}
                        />
                    ))}
                </Columns>
                <FieldError message={entry.ticked && entryProblem(entry)} />
                {entry.note && (
                    <Text variant="small" tone="late">
                        {entry.note}
                    </Text>
                )}
            </Box>
            <IconButton
                bare
                icon="more"
                label={`Swap or remove ${name}`}
                onPress={() => openSheet(<MenuSheet title={name} items={items} />)}
            />
        </Stack>
    );
});

const styles = StyleSheet.create({ names: { flex: 1, paddingLeft: SPACE.lg, paddingVertical: SPACE.xs } });
