import Button from './Button';
import Screen from './Screen';

/** A screen whose main action submits a `useForm`. `beside` is a second button for the footer. */
export default function FormScreen({ form, submitLabel, beside, ...screen }) {
    const footer = (
        <>
            {beside}
            <Button grow label={submitLabel} busy={form.busy} onPress={form.submit} />
        </>
    );
    return <Screen error={form.error} footer={footer} {...screen} />;
}
