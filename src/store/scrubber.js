import { createScrubber, hideClassmates } from '../utils/assistant/scrub';
import { courseTitle } from '../utils/courses/courses';
import { selectRecords } from './records';
import { selectActiveCourses, selectCourses } from './selectors';

// A course this small may be named after its students. "French 5A" is not named after Tom French.
const TUTOR_GROUP = 5;

const loadStudents = async (dispatch, getState, { loader }) => {
    await loader.load(
        ['students'],
        selectCourses(getState()).map(({ id }) => id),
    );
    return (courses) => courses.flatMap(({ id }) => selectRecords(getState(), 'students', id));
};

/** Knows every student, archived courses included. With no course, anyone taught now counts as a classmate. */
export const scrubberFor = (courseId) => async (dispatch, getState) => {
    const studentsOf = await dispatch(loadStudents);
    const courses = selectCourses(getState());
    const concerned = courseId
        ? courses.filter(({ id }) => id === courseId)
        : selectActiveCourses(getState());
    return createScrubber(
        studentsOf(courses),
        studentsOf(concerned),
        concerned.filter((course) => studentsOf([course]).length > TUTOR_GROUP).map(courseTitle),
    );
};

/** A copied lesson can name a child of another course, so this knows every student too. */
export const hiderFor = (student) => async (dispatch, getState) =>
    hideClassmates((await dispatch(loadStudents))(selectCourses(getState())), student);
