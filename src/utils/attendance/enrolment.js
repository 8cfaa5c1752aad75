import { LIMITS } from '../../config/limits';
import { isWithin } from '../common/dates';

export const isEnrolledOn = (student, date) => isWithin(date, student.joinedOn, student.leftOn);

export const hasLeft = (student, today) => Boolean(student.leftOn) && student.leftOn < today;

export const currentStudents = (students, today) => students.filter((student) => !hasLeft(student, today));

export const TOO_MANY_STUDENTS = `A course holds at most ${LIMITS.studentsPerCourse.toLocaleString('en')} students.`;
