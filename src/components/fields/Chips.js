import { themedStyles } from '../../context/ThemeContext';
import { RADIUS, TOUCH } from '../../theme/theme';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Field from './Field';

/** `options` is [value, label] pairs. With `many`, the value is a list. */
export default function Chips({ options, value, onChange, many, ...field }) {
    const styles = useStyles();
    const toggled = (option) =>
        value.includes(option) ? value.filter((other) => other !== option) : [...value, option];
    return (
        <Field {...field}>
            <Stack row wrap gap="sm" role={many ? 'group' : 'radiogroup'} aria-label={field.label}>
                {options.map(([option, label]) => {
                    const chosen = many ? value.includes(option) : value === option;
                    return (
                        <Touchable
                            key={String(option)}
                            role={many ? 'checkbox' : 'radio'}
                            aria-checked={chosen}
                            onPress={() => onChange(many ? toggled(option) : option)}
                            style={[styles.chip, chosen && styles.chosen]}
                        >
                            <Text tone={chosen ? 'onPrimary' : 'text'}>{label}</Text>
                        </Touchable>
                    );
                })}
            </Stack>
        </Field>
    );
}

const useStyles = themedStyles((colors) => ({
    chip: {
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: TOUCH,
        minWidth: TOUCH,
        maxWidth: '100%',
        paddingHorizontal: 13,
        borderRadius: RADIUS.md,
        backgroundColor: colors.well,
    },
    chosen: { backgroundColor: colors.primary },
}));
