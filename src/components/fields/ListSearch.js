import { startTransition, useImperativeHandle, useRef, useState } from 'react';
import SearchField from './SearchField';

/** Shows a key at once, and lets the list follow through `onQuery` without holding up the next. */
export default function ListSearch({ ref, initial = '', onQuery, onEnter, ...field }) {
    const input = useRef(null);
    const [typed, setTyped] = useState(initial);
    function change(text) {
        setTyped(text);
        startTransition(() => onQuery(text));
    }
    useImperativeHandle(ref, () => ({
        startAgain() {
            change('');
            input.current.focus();
        },
    }));
    const enterKey = onEnter && {
        submitBehavior: 'submit',
        blurOnSubmit: false,
        onSubmitEditing: () => onEnter(typed),
    };
    return <SearchField ref={input} value={typed} onChange={change} {...enterKey} {...field} />;
}
