import { STATUSES } from '../../config/choices';
import { hasLeft } from './enrolment';
import { rateOf, totalOf } from './rate';
import { statusIn, tallyStudents } from './rolls';

export const statusLetter = (status) => (status ? STATUSES[status][0] : '');

/** Everyone in the course now, and the leavers who were in any of these rolls. */
export const registerRows = (rolls, students, today) =>
    tallyStudents(rolls, students).filter(
        ({ student, counts }) => totalOf(counts) > 0 || !hasLeft(student, today),
    );

/** For a spreadsheet: ISO dates, which every locale reads the same way, and figures as numbers. */
export const registerTable = (rolls, rows) => [
    ['Last name', 'First name', ...rolls.map(({ date }) => date), ...Object.values(STATUSES), 'Rate (%)'],
    ...rows.map(({ student, counts }) => [
        student.lastName,
        student.firstName,
        ...rolls.map((roll) => statusLetter(statusIn(roll, student.id))),
        ...Object.keys(STATUSES).map((status) => counts[status]),
        rateOf(counts) ?? '',
    ]),
];
