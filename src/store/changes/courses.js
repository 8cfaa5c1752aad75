import { currentStudents } from '../../utils/attendance/enrolment';
import { newlyStranded } from '../../utils/lessons/pushBack';
import { editRecords, put } from '../edit';
import { selectActiveCourses, selectSchedule, selectStudents } from '../selectors';
import { newStudent } from './students';

/** With `studentsFrom`, a course's id, it starts with that course's current students but none of their notes. */
export const createCourse =
    ({ studentsFrom, ...fields }, today) =>
    async (dispatch, getState, { uid, newId, loader }) => {
        const id = newId();
        await loader.load(['students'], [studentsFrom]);
        const copied = currentStudents(selectStudents(getState(), studentsFrom), today).map(
            ({ firstName, lastName, birthDate }) => newStudent(id, { firstName, lastName, birthDate }),
        );
        await dispatch(editRecords([put('courses', { ...fields, id, teacherId: uid }), ...copied]));
        return id;
    };

/** Edits a timetable or days off. The result's `stranded` lists { formerCourse, lessons } that lost their class. */
export const editCalendar =
    (changes, from) =>
    async (dispatch, getState, { loader }) => {
        const courseIds = selectActiveCourses(getState()).map(({ id }) => id);
        await loader.load(['lessonPlans', 'daysOff'], courseIds);
        const before = getState();
        const result = await dispatch(editRecords(changes));
        const stranded = courseIds.map((courseId) => {
            const after = selectSchedule(getState(), courseId);
            const former = { ...selectSchedule(before, courseId), plans: after.plans };
            return { formerCourse: former.course, lessons: newlyStranded(former, after, from) };
        });
        return { ...result, stranded: stranded.filter(({ lessons }) => lessons.length > 0) };
    };
