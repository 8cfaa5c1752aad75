import { useBoxStyles } from './boxStyles';
import Field from './Field';
import Input from './Input';
import NumberInput from './NumberInput';

const SEVERAL_LINES = { minHeight: 92 };

/** With `number`, the value is a number. */
export default function TextField({ label, hint, error, number, ...rest }) {
    const styles = useBoxStyles();
    const Entry = number ? NumberInput : Input;
    return (
        <Field label={label} hint={hint} error={error}>
            <Entry
                label={label}
                aria-invalid={Boolean(error)}
                style={[styles.box, error && styles.invalid, rest.multiline && SEVERAL_LINES]}
                {...rest}
            />
        </Field>
    );
}
