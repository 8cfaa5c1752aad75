import { themedStyles, useColors } from '../../context/ThemeContext';
import { SPACE } from '../../theme/theme';
import { Box } from './primitives';
import Text from './Text';

const TALLEST = 64;

/** `bars` of { label, count, tone }. */
export default function BarChart({ bars }) {
    const styles = useStyles();
    const colors = useColors();
    const most = Math.max(1, ...bars.map(({ count }) => count));
    return (
        <Box
            accessible
            role="img"
            aria-label={bars.map(({ label, count }) => `${label}: ${count}`).join(', ')}
        >
            <Box style={[styles.columns, styles.standing]}>
                {bars.map(({ label, count, tone = 'line' }) => (
                    <Box key={label} style={styles.column}>
                        <Text variant="small" tone="soft" center>
                            {count}
                        </Text>
                        <Box
                            style={[
                                styles.bar,
                                { height: 2 + (count / most) * TALLEST, backgroundColor: colors[tone] },
                            ]}
                        />
                    </Box>
                ))}
            </Box>
            <Box style={styles.columns}>
                {bars.map(({ label }) => (
                    <Text key={label} variant="tiny" tone="soft" center fill>
                        {label}
                    </Text>
                ))}
            </Box>
        </Box>
    );
}

const useStyles = themedStyles(() => ({
    columns: { flexDirection: 'row', gap: SPACE.sm },
    standing: { alignItems: 'flex-end' },
    column: { flex: 1 },
    bar: { borderRadius: 6, marginVertical: SPACE.xs },
}));
