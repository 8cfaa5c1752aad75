import { themedStyles } from '../../context/ThemeContext';
import { RADIUS, SPACE, TOUCH } from '../../theme/theme';
import { Box } from './primitives';
import Text from './Text';
import Touchable from './Touchable';

/** Switches between a few views. `options` maps each value to its label. */
export default function Segmented({ label, options, value, onChange }) {
    const styles = useStyles();
    return (
        <Box role="radiogroup" aria-label={label} style={styles.track}>
            {Object.entries(options).map(([option, text]) => (
                <Touchable
                    key={option}
                    role="radio"
                    aria-checked={option === value}
                    onPress={() => onChange(option)}
                    style={[styles.segment, option === value && styles.chosen]}
                >
                    <Text
                        variant={option === value ? 'tabStrong' : 'tab'}
                        tone={option === value ? 'text' : 'soft'}
                        center
                    >
                        {text}
                    </Text>
                </Touchable>
            ))}
        </Box>
    );
}

const useStyles = themedStyles((colors) => ({
    track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.md, backgroundColor: colors.well },
    segment: {
        flexGrow: 1,
        minHeight: TOUCH,
        justifyContent: 'center',
        paddingHorizontal: SPACE.sm,
        borderRadius: RADIUS.md,
        borderWidth: 3,
        borderColor: colors.well,
    },
    chosen: { backgroundColor: colors.card },
}));
