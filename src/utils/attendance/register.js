import { STATUSES } from '../../config/choices';
import { hasLeft } from './enrolment';
import { rateOf, totalOf } from './rate';
import { tallyStudents } from './rolls';

export const statusLetter = (status) => (status ? STATUSES[status][0] : '');

/** Everyone in the course now, and the leavers who were in any of these rolls. */
export const registerRows = (rolls, students, today) =>
    tallyStudents(rolls, students).filter(
        ({ student, counts }) => totalOf(counts) > 0 || !hasLeft(student, today),
    );

/** The rows, each with its `letters` for these rolls. */
export function withLetters(rolls, rows) {
    const letters = new Map(rows.map(({ student }) => [student.id, Array(rolls.length).fill('')]));
    rolls.forEach(({ studentIds, marks }, day) => {
        for (const id of studentIds) letters.get(id)[day] = statusLetter(marks.get(id)?.status ?? 'present');
    });
    return rows.map((row) => ({ ...row, letters: letters.get(row.student.id) }));
}

/** For a spreadsheet: ISO dates, which every locale reads the same way, and figures as numbers. */
export const registerTable = (rolls, rows) => [
    ['Last name', 'First name', ...rolls.map(({ date }) => date), ...Object.values(STATUSES), 'Rate (%)'],
    ...withLetters(rolls, rows).map(({ student, counts, letters }) => [
        student.lastName,
        student.firstName,
        ...letters,
        ...Object.keys(STATUSES).map((status) => counts[status]),
        rateOf(counts) ?? '',
    ]),
];
