import { useOverlays } from '../../context/OverlayContext';
import { useOpen } from '../../hooks/useOpen';
import { courseTitle } from '../../utils/courses/courses';
import { timetabledSlots } from '../../utils/timetable/meetings';
import { useCalendarEdit } from '../courses/useCalendarEdit';
import MenuSheet from '../sheets/MenuSheet';

export function useClassMenu(entry) {
    const { openSheet } = useOverlays();
    const open = useOpen();
    const { cancelClass } = useCalendarEdit();
    const { course, date, plan } = entry;

    return () => {
        const slots = timetabledSlots(course, date).length;
        const items = [
            { icon: 'tasks', label: 'Attendance', onPress: () => open.roll(course.id, date) },
            plan
                ? { icon: 'book', label: 'Open the lesson', onPress: () => open.lesson(plan) }
                : { icon: 'plus', label: 'Plan it', onPress: () => open.newLesson(entry) },
            plan && { icon: 'play', label: 'Teach', onPress: () => open.teach(plan) },
            {
                icon: 'calendar',
                label: 'Attendance history',
                onPress: () => open.course(course.id, 'Attendance'),
            },
            { icon: 'courses', label: 'Students', onPress: () => open.course(course.id) },
            {
                icon: 'calendarOff',
                label: slots > 1 ? `Cancel its ${slots} classes today` : 'Cancel this class',
                danger: true,
                onPress: () => cancelClass(course, date),
            },
        ];
        openSheet(<MenuSheet title={courseTitle(course)} items={items} />);
    };
}
