import { memo } from 'react';
import { themedStyles } from '../../context/ThemeContext';
import { TYPE } from '../../theme/theme';
import { words } from './primitives';

const TONES = ['text', 'soft', 'primary', 'onPrimary', 'present', 'absent', 'late', 'excused'];

/** `fill` takes the room left in a row. */
export default memo(function Text({ variant = 'body', tone = 'text', center, fill, style, ...rest }) {
    const styles = useStyles();
    return words({
        ...rest,
        style: [
            styles[variant],
            styles[tone],
            center ? styles.center : styles.left,
            fill && styles.fill,
            style,
        ],
    });
});

const useStyles = themedStyles((colors) => ({
    ...TYPE,
    ...Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone], flexShrink: 1 }])),
    left: { textAlign: 'left' },
    center: { textAlign: 'center' },
    fill: { flex: 1 },
}));
