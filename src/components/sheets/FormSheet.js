import { useOverlays } from '../../context/OverlayContext';
import { useForm } from '../../hooks/useForm';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Sheet from './Sheet';

/** A sheet around `useForm` that closes once it is submitted. Its child is a function of the form. */
export default function FormSheet({
    title,
    subtitle,
    initial,
    validate,
    onSubmit,
    submitLabel,
    danger,
    after,
    children,
}) {
    const { closeSheet } = useOverlays();
    const form = useForm({
        initial,
        validate,
        async onSubmit(...submitted) {
            const next = await onSubmit(...submitted);
            closeSheet();
            // A step that opens another sheet has to wait until this one has closed.
            if (typeof next === 'function') next();
        },
    });
    return (
        <Sheet title={title} subtitle={subtitle} unsaved={form.dirty}>
            {children(form)}
            <Notice message={form.error} />
            <Button
                label={submitLabel}
                variant={danger ? 'danger' : 'primary'}
                busy={form.busy}
                onPress={form.submit}
            />
            {after}
        </Sheet>
    );
}
