import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { useOverlays } from '../context/OverlayContext';
import { editRecords } from '../store/edit';
import { messageOf } from '../utils/common/errors';

export function useEdit() {
    const dispatch = useDispatch();
    const { toast } = useOverlays();

    return useMemo(() => {
        /** For a job with no form of its own to show a failure in. */
        async function attempt(job) {
            try {
                return await job();
            } catch (error) {
                toast(messageOf(error), { failed: true });
                return undefined;
            }
        }

        /** Makes the edit, then offers Undo beside `message`, which may be a function of the result. */
        async function undoable(action, message) {
            const result = await dispatch(action);
            const onUndo = () =>
                attempt(async () => {
                    await result.beforeUndo?.();
                    await dispatch(editRecords(result.undo));
                });
            if (message) toast(typeof message === 'function' ? message(result) : message, { onUndo });
            return result;
        }

        return { attempt, undoable, edit: (action, message) => attempt(() => undoable(action, message)) };
    }, [dispatch, toast]);
}
