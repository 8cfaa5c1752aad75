import { memo } from 'react';
import { themedStyles } from '../../context/ThemeContext';
import { useLayout } from '../../hooks/useLayout';
import { initialsOf } from '../../utils/common/names';
import { Box } from './primitives';
import Text from './Text';

const ROOM_NEEDED = 350;

/** Decoration, so it gives its room to the name on a small screen or with large text. */
export default memo(function Avatar({ student }) {
    const styles = useStyles();
    const { width, scale } = useLayout();
    if (scale > 1.3 || width / scale < ROOM_NEEDED) return null;
    return (
        <Box style={styles.circle} aria-hidden>
            <Text variant="smallStrong" tone="soft">
                {initialsOf(student)}
            </Text>
        </Box>
    );
});

const useStyles = themedStyles((colors) => ({
    circle: {
        width: 36,
        height: 36,
        borderRadius: 18,
        backgroundColor: colors.well,
        alignItems: 'center',
        justifyContent: 'center',
    },
}));
