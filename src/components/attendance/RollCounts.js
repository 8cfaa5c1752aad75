import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { STATUSES } from '../../config/choices';
import { useColors } from '../../context/ThemeContext';
import { useRollEdits } from '../../hooks/useRollDraft';
import { textScale } from '../../services/device';
import { RADIUS, SPACE } from '../../theme/theme';
import { liveCounts } from '../../utils/attendance/rollEdits';
import { Box } from '../common/primitives';
import Stack from '../common/Stack';
import Text from '../common/Text';

const Count = memo(function Count({ status, count }) {
    const colors = useColors();
    return (
        <Box
            accessible
            role="img"
            aria-label={`${count} ${status}`}
            style={[styles.tile, { flexBasis: 56 * textScale(), backgroundColor: colors[`${status}Tint`] }]}
        >
            <Text variant="heading" tone={status} center>
                {count}
            </Text>
            <Text variant="small" tone={status} center>
                {STATUSES[status]}
            </Text>
        </Box>
    );
});

export default function RollCounts({ roll, students, draftKey }) {
    const counts = useRollEdits(draftKey, (edits) => liveCounts(roll, edits, students), shallowEqual);
    return (
        <Stack row wrap gap="sm">
            {Object.keys(STATUSES).map((status) => (
                <Count key={status} status={status} count={counts[status]} />
            ))}
        </Stack>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, paddingVertical: SPACE.sm - 2, borderRadius: RADIUS.md },
});
