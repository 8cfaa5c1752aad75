import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { STATUSES } from '../../config/choices';
import { themedStyles } from '../../context/ThemeContext';
import { useRollEdits } from '../../hooks/useRollDraft';
import { RADIUS, SPACE } from '../../theme/theme';
import { liveCounts } from '../../utils/attendance/rollEdits';
import { Box } from '../common/primitives';
import Stack from '../common/Stack';
import Text from '../common/Text';

const Count = memo(function Count({ status, count }) {
    const styles = useStyles();
    return (
        <Box accessible role="img" aria-label={`${count} ${status}`} style={[styles.tile, styles[status]]}>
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

const useStyles = themedStyles((colors, scale) => ({
    tile: { flexGrow: 1, flexBasis: 56 * scale, paddingVertical: SPACE.sm - 2, borderRadius: RADIUS.md },
    ...Object.fromEntries(
        Object.keys(STATUSES).map((status) => [status, { backgroundColor: colors[`${status}Tint`] }]),
    ),
}));
