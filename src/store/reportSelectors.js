import { weakMapMemoize } from '@reduxjs/toolkit';
import { buildGradebook } from '../utils/grades/averages';
import { courseReport } from '../utils/reports/courseReport';
import { selectRecords } from './records';
import { selectCourse, selectPlans, selectRolls, selectStudents } from './selectors';

const gradebookOf = weakMapMemoize(([scale], ...records) => ({ scale, pages: buildGradebook(...records) }));

const reportOf = weakMapMemoize((course, students, rolls, gradebook, plans, today, periodId) =>
    courseReport({ course, students, rolls, ...gradebook, plans, today, periodId }),
);

/** { scale, pages } */
export const selectGradebook = (state, courseId) =>
    gradebookOf(
        ...['scales', 'periods', 'categories', 'assessments', 'grades'].map((entity) =>
            selectRecords(state, entity, courseId),
        ),
    );

export const selectReport = (state, courseId, today, periodId) =>
    reportOf(
        ...[selectCourse, selectStudents, selectRolls, selectGradebook, selectPlans].map((select) =>
            select(state, courseId),
        ),
        today,
        periodId,
    );
