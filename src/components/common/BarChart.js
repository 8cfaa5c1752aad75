import { View } from 'react-native';
import { themedStyles, useColors } from '../../context/ThemeContext';
import { SPACE } from '../../theme/theme';
import Text from './Text';

const TALLEST = 64;

/** `bars` of { label, count, tone }. */
export default function BarChart({ bars }) {
    const styles = useStyles();
    const colors = useColors();
    const most = Math.max(1, ...bars.map(({ count }) => count));
    return (
        <View
            accessible
            role="img"
            aria-label={bars.map(({ label, count }) => `${label}: ${count}`).join(', ')}
        >
            <View style={[styles.columns, styles.standing]}>
                {bars.map(({ label, count, tone = 'line' }) => (
                    <View key={label} style={styles.column}>
                        <Text variant="small" tone="soft" center>
                            {count}
                        </Text>
                        <View
                            style={[
                                styles.bar,
                                { height: 2 + (count / most) * TALLEST, backgroundColor: colors[tone] },
                            ]}
                        />
                    </View>
                ))}
            </View>
            <View style={styles.columns}>
                {bars.map(({ label }) => (
                    <Text key={label} variant="tiny" tone="soft" center fill>
                        {label}
                    </Text>
                ))}
            </View>
        </View>
    );
}

const useStyles = themedStyles(() => ({
    columns: { flexDirection: 'row', gap: SPACE.sm },
    standing: { alignItems: 'flex-end' },
    column: { flex: 1 },
    bar: { borderRadius: 6, marginVertical: SPACE.xs },
}));
