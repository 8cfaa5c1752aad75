import Stack from '../common/Stack';
import Text from '../common/Text';
import FieldError from './FieldError';

/** A control with its label above, and its error or hint beside it. */
export default function Field({ label, hint, error, children }) {
    return (
        <Stack gap="xs">
            <Text variant="smallStrong" tone="soft">
                {label}
            </Text>
            {children}
            <FieldError message={error} />
            {hint && !error ? (
                <Text variant="small" tone="soft">
                    {hint}
                </Text>
            ) : null}
        </Stack>
    );
}
