import { useOverlays } from '../../context/OverlayContext';
import Button from '../common/Button';
import Text from '../common/Text';
import FormSheet from './FormSheet';

export default function ConfirmSheet({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    danger = true,
    onConfirm,
}) {
    const { closeSheet } = useOverlays();
    return (
        <FormSheet
            title={title}
            initial={{}}
            submitLabel={confirmLabel}
            danger={danger}
            onSubmit={() => onConfirm()}
            after={<Button label={cancelLabel} variant="tint" onPress={closeSheet} />}
        >
            {() => <Text tone="soft">{message}</Text>}
        </FormSheet>
    );
}
