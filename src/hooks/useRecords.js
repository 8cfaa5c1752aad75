import { lruMemoize } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useAccount } from '../context/AccountContext';
import { selectRecords } from '../store/records';
import {
    selectActiveCourses,
    selectActiveScopes,
    selectCourses,
    selectRolls,
    selectSchedule,
    selectStudents,
} from '../store/selectors';
import { useScreenSelector } from './useScreenSelector';

/** `select(state, courseId, range)` for each course. It suspends until the entities' files are loaded. */
export function usePerCourse(entities, courseIds, select, range) {
    const loading = useAccount().account.loader.load(entities, courseIds, range);
    if (loading) throw loading;
    const [sameList] = useState(() => lruMemoize((...results) => results));
    return useScreenSelector((state) =>
        sameList(...courseIds.map((courseId) => select(state, courseId, range))),
    );
}

export const useRecords = (entity, courseId, range) =>
    usePerCourse([entity], [courseId], (state) => selectRecords(state, entity, courseId, range), range)[0];

export const useCourses = () => useSelector(selectCourses);

export const useActiveCourses = () => useSelector(selectActiveCourses);

export const useCourse = (courseId) => useCourses().find(({ id }) => id === courseId);

export const useStudents = (courseId) => usePerCourse(['students'], [courseId], selectStudents)[0];

/** With a range, at least the rolls within it. */
export const useRolls = (courseId, range) =>
    usePerCourse(['attendanceMarks'], [courseId], selectRolls, range)[0];

const SCHEDULE_ENTITIES = ['lessonPlans', 'daysOff'];

export const useSchedule = (courseId) => usePerCourse(SCHEDULE_ENTITIES, [courseId], selectSchedule)[0];

/** One for each course in use, and a last one for the plans that have no course. `loadedOnly` waits for no more plans. */
export const useSchedules = ({ loadedOnly } = {}) =>
    usePerCourse(loadedOnly ? [] : SCHEDULE_ENTITIES, useSelector(selectActiveScopes), selectSchedule);
