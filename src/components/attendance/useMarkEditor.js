import { useOverlays } from '../../context/OverlayContext';
import { useEdit } from '../../hooks/useEdit';
import { useStableCallback } from '../../hooks/useStableCallback';
import { saveRoll } from '../../store/changes/attendance';
import { markOf, NO_EDITS, setMark } from '../../utils/attendance/rollEdits';
import { statusIn } from '../../utils/attendance/rolls';
import MarkSheet from './MarkSheet';

/** Returns a function that opens one saved mark, and saves it straight away. */
export function useMarkEditor() {
    const { openSheet } = useOverlays();
    const { undoable } = useEdit();
    return useStableCallback((roll, student) => {
        const onRoll = Boolean(statusIn(roll, student.id));
        const edits = { ...NO_EDITS, added: onRoll ? [] : [student.id] };
        const save = (fields) =>
            undoable(
                saveRoll(student.courseId, roll.date, setMark(roll, edits, student.id, fields)),
                'Mark saved',
            );
        openSheet(
            <MarkSheet
                student={student}
                date={roll.date}
                mark={markOf(roll, edits, student.id)}
                submitLabel={onRoll ? 'Save mark' : 'Add to this roll'}
                onSubmit={save}
            />,
        );
    });
}
