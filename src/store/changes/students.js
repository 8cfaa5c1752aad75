import { LIMITS } from '../../config/limits';
import { TOO_MANY_STUDENTS } from '../../utils/attendance/enrolment';
import { PlainError } from '../../utils/common/errors';
import { editRecords, patch, put } from '../edit';
import { selectRecords } from '../records';

export const newStudent = (courseId, fields) =>
    put('students', { notes: '', ...fields, courseId, active: !fields.leftOn });

export const addStudents =
    (courseId, students) =>
    async (dispatch, getState, { loader }) => {
        await loader.load(['students'], [courseId]);
        if (
            selectRecords(getState(), 'students', courseId).length + students.length >
            LIMITS.studentsPerCourse
        )
            throw new PlainError(TOO_MANY_STUDENTS);
        return dispatch(editRecords(students.map((fields) => newStudent(courseId, fields))));
    };

export const updateStudent = (student, fields) =>
    editRecords([
        patch('students', student, 'leftOn' in fields ? { ...fields, active: !fields.leftOn } : fields),
    ]);
