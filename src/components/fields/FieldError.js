import Text from '../common/Text';

export default function FieldError({ message }) {
    return message ? (
        <Text role="alert" variant="small" tone="absent">
            {message}
        </Text>
    ) : null;
}
