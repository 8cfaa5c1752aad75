import { useColorScheme } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { TYPE } from '../../theme/theme';
import { Box } from '../common/primitives';
import { useBoxStyles } from './boxStyles';
import Field from './Field';

/** The browser's own date or time input, which has a picker and a way to clear it. */
export default function DateField({ mode = 'date', value, onChange, optional, ...field }) {
    const styles = useBoxStyles();
    const style = {
        ...TYPE.input,
        color: useColors().text,
        colorScheme: useColorScheme(),
        background: 'none',
        border: 0,
        padding: 0,
        minHeight: 46,
        width: '100%',
    };
    return (
        <Field {...field}>
            <Box style={[styles.box, field.error && styles.invalid]}>
                <input
                    type={mode}
                    aria-label={field.label}
                    required={!optional}
                    max={mode === 'date' ? '9999-12-31' : undefined}
                    value={value ?? ''}
                    onChange={({ target }) => onChange(target.value || undefined)}
                    style={style}
                />
            </Box>
        </Field>
    );
}
