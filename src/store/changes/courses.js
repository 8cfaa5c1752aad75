import { currentStudents } from '../../utils/attendance/enrolment';
import { newlyStranded, retimedLessons } from '../../utils/lessons/timetableChanges';
import { changedTimetable } from '../../utils/timetable/missedRolls';
import { editRecords, patch, put } from '../edit';
import { selectActiveCourses, selectSchedule, selectStudents } from '../selectors';
import { newStudent } from './students';

// A school has one A/B cycle, so correcting it for one course corrects it for all.
const alignWeeks = (state, weekAOn) =>
    selectActiveCourses(state)
        .filter((course) => weekAOn && course.weekAOn)
        .map((course) => patch('courses', course, { weekAOn }));

/** With `studentsFrom`, a course's id, it starts with that course's current students but none of their notes. */
export const createCourse =
    ({ studentsFrom, ...fields }, today) =>
    async (dispatch, getState, { uid, newId, loader }) => {
        const id = newId();
        await loader.load(['students'], [studentsFrom]);
        const copied = currentStudents(selectStudents(getState(), studentsFrom), today).map(
            ({ firstName, lastName, birthDate }) => newStudent(id, { firstName, lastName, birthDate }),
        );
        await dispatch(
            editRecords([
                put('courses', { ...fields, id, teacherId: uid, slotsSince: today }),
                ...copied,
                ...alignWeeks(getState(), fields.weekAOn),
            ]),
        );
        return id;
    };

/** A restored course joins the A/B cycle that the others are on by now. */
export const setArchived = (course, archived) => (dispatch, getState) => {
    const cycle =
        !archived && course.weekAOn && selectActiveCourses(getState()).find(({ weekAOn }) => weekAOn);
    return dispatch(
        editRecords([patch('courses', course, { archived, ...(cycle && { weekAOn: cycle.weekAOn }) })]),
    );
};

/** Edits a timetable or days off. The result's `stranded` lists { former, lessons } that lost their class. */
export const editCalendar =
    (changes, from) =>
    async (dispatch, getState, { loader }) => {
        const courseIds = selectActiveCourses(getState()).map(({ id }) => id);
        await loader.load(['lessonPlans', 'daysOff'], courseIds);
        const before = getState();
        const result = await dispatch(editRecords(changes));
        const stranded = courseIds.map((courseId) => {
            const former = selectSchedule(before, courseId);
            return { former, lessons: newlyStranded(former, selectSchedule(getState(), courseId), from) };
        });
        return { ...result, stranded: stranded.filter(({ lessons }) => lessons.length > 0) };
    };

/** Coming lessons follow their class to a new time. Resolves as `editCalendar` does. */
export const updateCourse =
    (course, changed, today) =>
    async (dispatch, getState, { loader }) => {
        await loader.load(['lessonPlans', 'daysOff'], [course.id]);
        const fields = { ...changed, ...(changed.slots && changedTimetable(course, changed.slots, today)) };
        const before = selectSchedule(getState(), course.id);
        const retimed = retimedLessons(before, { ...before, course: { ...course, ...fields } }, today).map(
            ({ plan, start }) => patch('lessonPlans', plan, { start }),
        );
        return dispatch(
            editCalendar(
                [patch('courses', course, fields), ...retimed, ...alignWeeks(getState(), changed.weekAOn)],
                today,
            ),
        );
    };
