import { useBoxStyles } from './boxStyles';
import Input from './Input';

export default function SearchField({ label, ...rest }) {
    return (
        <Input
            label={label}
            placeholder={label}
            inputMode="search"
            autoCorrect={false}
            autoCapitalize="none"
            style={useBoxStyles().box}
            {...rest}
        />
    );
}
