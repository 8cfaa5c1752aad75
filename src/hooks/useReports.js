import { selectGradebook, selectReport } from '../store/reportSelectors';
import { useToday } from './useNow';
import { usePerCourse } from './useRecords';

export const useGradebooks = (courseIds) => usePerCourse(['grades'], courseIds, selectGradebook);

export const useGradebook = (courseId) => useGradebooks([courseId])[0];

export function useReports(courses, periodId) {
    const today = useToday();
    return usePerCourse(
        ['grades', 'attendanceMarks', 'lessonPlans'],
        courses.map(({ id }) => id),
        (state, courseId) => selectReport(state, courseId, today, periodId),
    );
}
