import CheckMark from './CheckMark';
import Row from './Row';

export default function CheckRow({ value, onChange, error, ...rest }) {
    return (
        <Row
            role="checkbox"
            aria-checked={Boolean(value)}
            leading={<CheckMark checked={Boolean(value)} />}
            onPress={() => onChange(!value)}
            {...rest}
        />
    );
}
