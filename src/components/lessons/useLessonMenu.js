import { useStore } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useEdit } from '../../hooks/useEdit';
import { useOpen } from '../../hooks/useOpen';
import { useStableCallback } from '../../hooks/useStableCallback';
import { shareFile } from '../../services/sharing';
import { deleteLesson, pushBackLessons } from '../../store/changes/lessons';
import { saveRecord } from '../../store/edit';
import { selectCourse } from '../../store/selectors';
import { planPage, planText } from '../../utils/documents/lessonPages';
import { movedMessage, staysPut } from '../../utils/lessons/pushBack';
import { hasTimetable } from '../../utils/timetable/meetings';
import MenuSheet from '../sheets/MenuSheet';
import { pageItems } from '../sheets/pageItems';
import CopySheet from './CopySheet';
import MarkTaughtSheet from './MarkTaughtSheet';
import WhenSheet from './WhenSheet';

/** Returns a function that opens a saved lesson's menu. */
export function useLessonMenu() {
    const store = useStore();
    const { openSheet } = useOverlays();
    const { undoable } = useEdit();
    const open = useOpen();

    return useStableCallback((plan, onDeleted) => {
        const course = selectCourse(store.getState(), plan.courseId);
        const change = (fields, message) => undoable(saveRecord('lessonPlans', plan, fields), message);
        const timetabled = course && hasTimetable(course) && plan.date;
        const items = [
            { icon: 'play', label: 'Teach', onPress: () => open.teach(plan) },
            plan.taught
                ? {
                      icon: 'undo',
                      label: 'Mark not taught',
                      onPress: () => change({ taught: false, reteach: false }, 'Marked as not taught'),
                  }
                : {
                      icon: 'check',
                      label: 'Mark taught',
                      onPress: () => openSheet(<MarkTaughtSheet plan={plan} />),
                  },
            {
                icon: 'calendar',
                label: plan.date ? 'Move' : 'Schedule',
                onPress: () =>
                    openSheet(<WhenSheet plan={plan} onPick={(when) => change(when, 'Lesson moved')} />),
            },
            timetabled &&
                !staysPut(plan) && {
                    icon: 'pushBack',
                    label: 'Push back',
                    detail: 'With the lessons that follow',
                    onPress: () => undoable(pushBackLessons([{ lessons: [plan] }]), movedMessage),
                },
            timetabled &&
                !plan.taught && {
                    icon: 'pin',
                    label: plan.pinned ? 'Unpin' : 'Pin to this date',
                    onPress: () => change({ pinned: !plan.pinned }, plan.pinned ? 'Unpinned' : 'Pinned'),
                },
            {
                icon: 'copy',
                label: 'Copy to courses',
                onPress: () => openSheet(<CopySheet plans={[plan]} name={plan.topic} />),
            },
            ...pageItems('the plan', () => planPage(plan, course)),
            {
                icon: 'file',
                label: 'Share as text',
                onPress: () => shareFile(plan.topic, 'txt', planText(plan, course)),
            },
            {
                icon: 'trash',
                label: 'Delete',
                danger: true,
                onPress: () => undoable(deleteLesson(plan), 'Lesson deleted').then(() => onDeleted?.()),
            },
        ];
        openSheet(<MenuSheet title={plan.topic} items={items} />);
    });
}
