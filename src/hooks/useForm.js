import { useState } from 'react';
import { PlainError } from '../utils/common/errors';
import { changedFields } from '../utils/common/values';
import { useAction } from './useAction';

export const CHECK_THE_FIELDS = 'Something above needs fixing first.';

/** Like a form's `field`, for one object inside its values. */
export const fieldsOfPart = (part, problems, onChange) => (name) => ({
    value: part[name],
    error: problems[name],
    onChange: (value) => onChange({ ...part, [name]: value }),
});

/** `validate` gives a message for each field in error. They show from the first try at submitting. */
export function useForm({ initial, validate = () => ({}), onSubmit }) {
    const [baseline, setBaseline] = useState(initial);
    const [values, setValues] = useState(baseline);
    const [tried, setTried] = useState(false);
    const problems = validate(values);
    const valid = !Object.values(problems).some(Boolean);
    const changes = changedFields(baseline, values);

    const submission = useAction(async (option) => {
        setTried(true);
        if (!valid) throw new PlainError(CHECK_THE_FIELDS);
        await onSubmit(values, changes, option);
    });
    const set = (fields) => setValues((current) => ({ ...current, ...fields }));

    return {
        values,
        set,
        tried,
        valid,
        errors: tried ? problems : {},
        dirty: Object.keys(changes).length > 0,
        submit: submission.run,
        busy: submission.busy,
        error: !tried || (valid && submission.error === CHECK_THE_FIELDS) ? undefined : submission.error,
        /** The props that bind a field component to one value. */
        field: (name) => ({
            value: values[name],
            onChange: (value) => set({ [name]: value }),
            error: tried ? problems[name] : undefined,
        }),
        reset(next) {
            setBaseline(next);
            setValues(next);
            setTried(false);
        },
    };
}
