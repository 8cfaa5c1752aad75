import { useOverlays } from '../../context/OverlayContext';
import { useEdit } from '../../hooks/useEdit';
import { editCalendar } from '../../store/changes/courses';
import { pushBackLessons } from '../../store/changes/lessons';
import { put } from '../../store/edit';
import { sumOf } from '../../utils/common/lists';
import { countLabel } from '../../utils/common/text';
import { movedMessage } from '../../utils/lessons/pushBack';
import ConfirmSheet from '../sheets/ConfirmSheet';

/** Edits that can take a class away from a lesson, and the offer to push such lessons back. */
export function useCalendarEdit() {
    const { openSheet } = useOverlays();
    const { edit, undoable } = useEdit();

    function offerPushBack({ stranded }) {
        const count = sumOf(stranded, ({ lessons }) => lessons.length);
        if (count === 0) return;
        openSheet(
            <ConfirmSheet
                danger={false}
                title={`${countLabel(count, 'lesson has', 'lessons have')} no class now`}
                message="Pushing back moves each one to the next class, and the lessons after it along too."
                confirmLabel="Push back"
                cancelLabel="Leave as planned"
                onConfirm={() => undoable(pushBackLessons(stranded), ({ records }) => movedMessage(records))}
            />,
        );
    }

    async function cancelClass(course, date) {
        const result = await edit(
            editCalendar(
                [put('daysOff', { from: date, to: date, label: 'No class', courseId: course.id })],
                date,
            ),
            'Marked as no class',
        );
        if (result) offerPushBack(result);
    }

    return { offerPushBack, cancelClass };
}
