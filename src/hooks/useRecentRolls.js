import { selectRecords } from '../store/records';
import { selectRolls } from '../store/selectors';
import { recentRange } from '../utils/timetable/missedRolls';
import { useActiveCourses, usePerCourse } from './useRecords';

/** { course, students, rolls } for each course in use, with only the rolls that Today has loaded. */
export function useRecentRolls(today) {
    const courses = useActiveCourses();
    const ids = courses.map(({ id }) => id);
    const students = usePerCourse(['students'], ids, (state, courseId) =>
        selectRecords(state, 'students', courseId),
    );
    const rolls = usePerCourse(['attendanceMarks'], ids, selectRolls, recentRange(today));
    return courses.map((course, index) => ({ course, students: students[index], rolls: rolls[index] }));
}
