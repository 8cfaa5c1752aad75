import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';

/** `segments` of { size, tone }, with a line at `markAt` percent. The words beside it say the same. */
export default function SegmentBar({ segments, markAt }) {
    const colors = useColors();
    return (
        <View style={styles.bar} aria-hidden>
            {segments.map(
                ({ size, tone }, index) =>
                    size > 0 && (
                        <View
                            key={index}
                            style={[styles.segment, { flexGrow: size, backgroundColor: colors[tone] }]}
                        />
                    ),
            )}
            {markAt && <View style={[styles.mark, { left: `${markAt}%`, backgroundColor: colors.text }]} />}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: 3, height: 10 },
    segment: { flexBasis: 0, minWidth: 4, borderRadius: 5 },
    mark: { position: 'absolute', top: -4, bottom: -4, width: 2, borderRadius: 1 },
});
