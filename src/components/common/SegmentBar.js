import { StyleSheet } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { Box } from './primitives';

/** `segments` of { size, tone }, with a line at `markAt` percent. The words beside it say the same. */
export default function SegmentBar({ segments, markAt }) {
    const colors = useColors();
    return (
        <Box style={styles.bar} aria-hidden>
            {segments.map(
                ({ size, tone }, index) =>
                    size > 0 && (
                        <Box
                            key={index}
                            style={[styles.segment, { flexGrow: size, backgroundColor: colors[tone] }]}
                        />
                    ),
            )}
            {markAt && <Box style={[styles.mark, { left: `${markAt}%`, backgroundColor: colors.text }]} />}
        </Box>
    );
}

const styles = StyleSheet.create({
    bar: { position: 'relative', flexDirection: 'row', gap: 3, height: 10 },
    segment: { flexBasis: 0, minWidth: 4, borderRadius: 5 },
    mark: { position: 'absolute', top: -4, bottom: -4, width: 2, borderRadius: 1 },
});
