import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useOverlays } from '../../context/OverlayContext';
import { useUnloadGuard } from '../../hooks/useUnloadGuard';
import ConfirmSheet from './ConfirmSheet';

/** Asks before a screen with `unsaved` work is left. Returns `leave`, which goes back, or runs `go`, without asking. */
export function useLeaveGuard(unsaved) {
    const navigation = useNavigation();
    const { openSheet } = useOverlays();
    const allowed = useRef(false);

    usePreventRemove(unsaved, ({ data }) => {
        const proceed = () => navigation.dispatch(data.action);
        if (allowed.current) proceed();
        else
            openSheet(
                <ConfirmSheet
                    title="Leave without saving?"
                    message="What you entered here will be lost."
                    confirmLabel="Discard"
                    cancelLabel="Keep editing"
                    onConfirm={proceed}
                />,
            );
    });

    useUnloadGuard(unsaved);

    return (go = navigation.goBack) => {
        allowed.current = true;
        go();
    };
}
