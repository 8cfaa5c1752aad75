import { useState } from 'react';
import { parseNumber } from '../../utils/common/values';
import Input from './Input';

/** Gives `onChange` a number, undefined when blank or NaN, and leaves half-typed text such as "7," alone. */
export default function NumberInput({ value, onChange, ...rest }) {
    const [typed, setTyped] = useState('');
    const shown = Object.is(parseNumber(typed), value) ? typed : String(Number.isFinite(value) ? value : '');
    function type(text) {
        setTyped(text);
        onChange(parseNumber(text));
    }
    return <Input inputMode="numeric" selectTextOnFocus value={shown} onChange={type} {...rest} />;
}
