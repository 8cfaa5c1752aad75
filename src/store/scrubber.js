import { createScrubber } from '../utils/assistant/scrub';
import { selectRecords } from './records';
import { selectActiveCourses, selectCourses } from './selectors';

/** Knows every student, archived courses included. With no course, anyone taught now counts as a classmate. */
export const scrubberFor =
    (courseId) =>
    async (dispatch, getState, { loader }) => {
        await loader.load(
            ['students'],
            selectCourses(getState()).map(({ id }) => id),
        );
        const state = getState();
        const studentsOf = (courses) => courses.flatMap(({ id }) => selectRecords(state, 'students', id));
        return createScrubber(
            studentsOf(selectCourses(state)),
            studentsOf(courseId ? [{ id: courseId }] : selectActiveCourses(state)),
        );
    };
