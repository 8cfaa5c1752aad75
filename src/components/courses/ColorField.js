import { COURSE_COLORS } from '../../config/choices';
import { themedStyles, useColors } from '../../context/ThemeContext';
import { TOUCH } from '../../theme/theme';
import Icon from '../common/Icon';
import { Box } from '../common/primitives';
import Stack from '../common/Stack';
import Touchable from '../common/Touchable';
import Field from '../fields/Field';

export default function ColorField({ value, onChange }) {
    const styles = useStyles();
    const colors = useColors();
    return (
        <Field label="Colour">
            <Stack row wrap gap="none" role="radiogroup" aria-label="Colour" style={styles.choices}>
                {Object.entries(COURSE_COLORS).map(([color, name]) => (
                    <Touchable
                        key={color}
                        role="radio"
                        aria-label={name}
                        aria-checked={color === value}
                        onPress={() => onChange(color)}
                        style={styles.target}
                    >
                        <Box style={[styles.swatch, { backgroundColor: colors.courses[color] }]}>
                            {color === value && <Icon name="check" tone="onPrimary" />}
                        </Box>
                    </Touchable>
                ))}
            </Stack>
        </Field>
    );
}

const useStyles = themedStyles(() => ({
    choices: { marginHorizontal: -5 },
    target: { width: TOUCH, height: TOUCH, padding: 5 },
    swatch: { flex: 1, borderRadius: TOUCH, alignItems: 'center', justifyContent: 'center' },
}));
