import IconButton from '../common/IconButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Field from './Field';

export default function Counter({ label, value, max, onChange }) {
    return (
        <Field label={label}>
            <Stack row gap="lg">
                <IconButton
                    icon="minus"
                    label={`${label}: one fewer`}
                    disabled={value <= 0}
                    onPress={() => onChange(value - 1)}
                />
                <Text variant="heading" aria-live="polite">
                    {value}
                </Text>
                <IconButton
                    icon="plus"
                    label={`${label}: one more`}
                    disabled={value >= max}
                    onPress={() => onChange(value + 1)}
                />
            </Stack>
        </Field>
    );
}
