import { weakMapMemoize } from '@reduxjs/toolkit';
import { buildRolls } from '../utils/attendance/rolls';
import { sortByName } from '../utils/common/names';
import { comparePlain, compareText } from '../utils/common/text';
import { sortPlans } from '../utils/lessons/order';
import { draftsIn, preferenceKey } from './local';
import { selectDirty, selectFiles, selectRecords } from './records';

export const NAME_ORDER = preferenceKey('nameOrder');

const sortedCourses = weakMapMemoize((courses) =>
    [...courses].sort(
        (a, b) => compareText(a.name, b.name) || compareText(a.group, b.group) || comparePlain(a.id, b.id),
    ),
);
const activeAmong = weakMapMemoize((courses) => courses.filter((course) => !course.archived));
const scopesOf = weakMapMemoize((courses) => [...courses.map(({ id }) => id), undefined]);
const sortedStudents = weakMapMemoize(sortByName);
const sortedPlans = weakMapMemoize(sortPlans);
const liveIn = (table = {}) => Object.values(table).filter(({ deleted }) => !deleted);
// A month at a time, so that saving a roll doesn't work through the whole year again.
const monthOfRolls = weakMapMemoize(({ records }, students) =>
    buildRolls(liveIn(records.attendanceSessions), liveIn(records.attendanceMarks), students),
);
const rollsOf = weakMapMemoize((months, students) => months.flatMap((file) => monthOfRolls(file, students)));
const scheduleOf = weakMapMemoize((plans, daysOff, course) => ({ course, daysOff, plans }));

/** What exists only on this device, and so must outlast a sign-out. */
export const selectWaiting = (state) => ({
    changes: selectDirty(state).length,
    drafts: draftsIn(state.local).length,
});

export const selectCourses = (state) => sortedCourses(selectRecords(state, 'courses'));

export const selectActiveCourses = (state) => activeAmong(selectCourses(state));

/** The ids of the courses in use, then undefined for whatever belongs to no course. */
export const selectActiveScopes = (state) => scopesOf(selectActiveCourses(state));

export const selectCourse = (state, courseId) => selectCourses(state).find(({ id }) => id === courseId);

export const selectStudents = (state, courseId) =>
    sortedStudents(selectRecords(state, 'students', courseId), state.local[NAME_ORDER]);

export const selectPlans = (state, courseId) => sortedPlans(selectRecords(state, 'lessonPlans', courseId));

/** { course, daysOff, plans }. With no course, it holds the plans that belong to none. */
export const selectSchedule = (state, courseId) =>
    scheduleOf(selectPlans(state, courseId), selectRecords(state, 'daysOff'), selectCourse(state, courseId));

/** Oldest first. With a range, the rolls of the months that it touches. */
export const selectRolls = (state, courseId, range) =>
    rollsOf(
        selectFiles(state, 'attendanceSessions', selectCourse(state, courseId)?.id, range),
        selectRecords(state, 'students', courseId),
    );
