// Edits are { marks, added, note }: only what the teacher changed, laid over whatever is saved. A mark
// that arrives from another device while she taps is therefore kept.
import { dotted } from '../common/text';
import { isEnrolledOn } from './enrolment';
import { emptyCounts, totalOf } from './rate';

export const NO_EDITS = { marks: {}, added: [] };

const PRESENT = { status: 'present' };
const NEXT_STATUS = { present: 'absent', absent: 'late', late: 'excused', excused: 'present' };

export const savedMark = (roll, studentId) => roll?.marks.get(studentId) ?? PRESENT;
const sameMark = (a, b) =>
    a.status === b.status && (a.note ?? '') === (b.note ?? '') && a.minutesLate === b.minutesLate;

export const hasEdits = ({ marks, added, note }) =>
    Object.keys(marks).length > 0 || added.length > 0 || note !== undefined;

export const markOf = (roll, edits, studentId) => edits.marks[studentId] ?? savedMark(roll, studentId);

export const isPlainlyPresent = (mark) => sameMark(mark, PRESENT);

/** "10 min · bus" */
export const markDetail = ({ minutesLate, note }) => dotted(minutesLate && `${minutesLate} min`, note);

/** A saved roll keeps its own list; a new one lists those enrolled on its date. */
export function studentsOnRoll(students, roll, date, added) {
    const listed = new Set([...(roll?.studentIds ?? []), ...added]);
    return students.filter((student) => listed.has(student.id) || (!roll && isEnrolledOn(student, date)));
}

function withMarks(roll, edits, studentIds, fields) {
    const marks = { ...edits.marks };
    for (const id of studentIds) {
        const { status, note, minutesLate } = { ...markOf(roll, edits, id), ...fields };
        marks[id] = { status, note, minutesLate: status === 'late' ? minutesLate : undefined };
        if (sameMark(marks[id], savedMark(roll, id))) delete marks[id];
    }
    return { ...edits, marks };
}

export const setMark = (roll, edits, studentId, fields) => withMarks(roll, edits, [studentId], fields);

export const cycleMark = (roll, edits, studentId) =>
    setMark(roll, edits, studentId, { status: NEXT_STATUS[markOf(roll, edits, studentId).status] });

/** An excuse is known ahead of the roll, so marking everyone leaves it be. */
export const markAll = (roll, edits, students, status) =>
    withMarks(
        roll,
        edits,
        students.map(({ id }) => id).filter((id) => markOf(roll, edits, id).status !== 'excused'),
        { status },
    );

export const addToRoll = (edits, students) => ({
    ...edits,
    added: [...edits.added, ...students.map(({ id }) => id)],
});

/** After "Mark all absent", and on coming back to a roll that was saved with many still to sign in. */
export const isSigningIn = (roll, edits) =>
    edits.signingIn ?? (Boolean(roll) && roll.counts.absent > totalOf(roll.counts) / 3);

export function liveCounts(roll, edits, students) {
    const counts = emptyCounts();
    for (const { id } of students) counts[markOf(roll, edits, id).status] += 1;
    return counts;
}
