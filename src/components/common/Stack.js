import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/theme';
import { box } from './primitives';

/** Lays its children out with a gap from the spacing scale, in a column or a `row`. */
export default function Stack({ gap = 'md', row, wrap, top, fill, style, ...rest }) {
    return box({
        ...rest,
        style: [
            styles[gap],
            row && styles.row,
            wrap && styles.wrap,
            top && styles.top,
            fill && styles.fill,
            style,
        ],
    });
}

const styles = StyleSheet.create({
    ...Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
    row: { flexDirection: 'row', alignItems: 'center' },
    wrap: { flexWrap: 'wrap', alignContent: 'center' },
    top: { alignItems: 'flex-start' },
    fill: { flex: 1 },
});
