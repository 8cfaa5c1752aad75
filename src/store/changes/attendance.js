import { ENTITIES } from '../../config/entities';
import { isPlainlyPresent, markOf, studentsOnRoll } from '../../utils/attendance/rollEdits';
import { rollOn } from '../../utils/attendance/rolls';
import { dateOf } from '../../utils/common/dates';
import { PlainError } from '../../utils/common/errors';
import { editRecords, patch, put, remove } from '../edit';
import { draftKey } from '../local';
import { selectRecords } from '../records';
import { selectRolls, selectStudents } from '../selectors';

export const rollDraftKey = (courseId, date) => draftKey('roll', courseId, date);

/** Writes the session, and only the marks that the teacher changed. */
export const saveRoll =
    (courseId, date, edits) =>
    async (dispatch, getState, { loader, deviceNow }) => {
        if (date > dateOf(deviceNow()))
            throw new PlainError('A roll can’t be saved for a day that hasn’t come yet.');
        const day = { from: date, to: date };
        await loader.load(['attendanceMarks'], [courseId], day);
        const state = getState();
        const roll = rollOn(selectRolls(state, courseId, day), date);
        const sessionId = ENTITIES.attendanceSessions.idOf({ courseId, date });
        const onRoll = studentsOnRoll(selectStudents(state, courseId), roll, date, edits.added).map(
            ({ id }) => id,
        );
        const listed = new Set(roll?.session.studentIds ?? onRoll);

        // Marks left from a deleted or half-synced session must not come back to life with the new one.
        const stale = roll
            ? []
            : selectRecords(state, 'attendanceMarks', courseId, day).filter(
                  (mark) => mark.sessionId === sessionId,
              );
        const marks = onRoll
            .filter((studentId) => edits.marks[studentId] || edits.added.includes(studentId))
            .map((studentId) => {
                const where = { courseId, sessionId, studentId };
                const { status, note, minutesLate } = markOf(roll, edits, studentId);
                const mark = { status, note, minutesLate };
                return isPlainlyPresent(mark) && listed.has(studentId)
                    ? remove('attendanceMarks', where)
                    : patch('attendanceMarks', where, mark);
            });
        const session = {
            courseId,
            date,
            studentIds: [...new Set([...listed, ...edits.added])],
            note: edits.note ?? roll?.session.note,
        };
        return dispatch(
            editRecords([
                ...stale.map((mark) => remove('attendanceMarks', mark)),
                ...marks,
                put('attendanceSessions', session),
            ]),
        );
    };

export const deleteRoll = ({ session, marks }) =>
    editRecords([
        remove('attendanceSessions', session),
        ...[...marks.values()].map((mark) => remove('attendanceMarks', mark)),
    ]);

/** Ticks or unticks each { plan, mark }. */
export const setCaughtUp = (debts, done) =>
    editRecords(
        debts.map(({ plan, mark }) =>
            patch('attendanceMarks', mark, {
                caughtUp: [
                    ...(mark.caughtUp ?? []).filter((id) => id !== plan.id),
                    ...(done ? [plan.id] : []),
                ],
            }),
        ),
    );
