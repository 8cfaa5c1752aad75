import { useOverlays } from '../../context/OverlayContext';
import { useEdit } from '../../hooks/useEdit';
import { editCalendar } from '../../store/changes/courses';
import { pushBackLessons } from '../../store/changes/lessons';
import { put } from '../../store/edit';
import { countLabel } from '../../utils/common/text';
import { movedMessage, topicsLabel } from '../../utils/lessons/pushBack';
import ConfirmSheet from '../sheets/ConfirmSheet';

/** Edits that can take a class away from a lesson, and the offer to push such lessons back. */
export function useCalendarEdit() {
    const { openSheet } = useOverlays();
    const { edit, undoable } = useEdit();

    function offerPushBack({ stranded }) {
        const plans = stranded.flatMap(({ lessons }) => lessons);
        if (plans.length === 0) return;
        openSheet(
            <ConfirmSheet
                danger={false}
                title={`${countLabel(plans.length, 'lesson has', 'lessons have')} no class now`}
                message={`Pushing back moves ${topicsLabel(plans)} on to the next class, and later lessons along too.`}
                confirmLabel="Push back"
                cancelLabel="Leave as planned"
                onConfirm={() => undoable(pushBackLessons(stranded), movedMessage)}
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
