import { isEnrolledOn } from '../attendance/enrolment';
import { dateOf, datesBetween, shiftDate } from '../common/dates';
import { slotsOn } from './meetings';

const LOOK_BACK_DAYS = 14;

export const recentRange = (today) => ({ from: shiftDate(today, -LOOK_BACK_DAYS), to: today });

/** Today's timetable says nothing about the days before it was set. */
export const expectsRoll = (course, daysOff, date) =>
    date >= (course.slotsSince ?? dateOf(course.createdAt)) && slotsOn(course, daysOff, date).length > 0;

/** Recent dates on which the course met and no roll was saved, oldest first. */
export function missedRollDates({ course, daysOff, rolls, students, today }) {
    if (course.rollReminders === false) return [];
    const taken = new Set(rolls.map(({ date }) => date));
    return datesBetween(recentRange(today).from, shiftDate(today, -1)).filter(
        (date) =>
            !taken.has(date) &&
            expectsRoll(course, daysOff, date) &&
            students.some((student) => isEnrolledOn(student, date)),
    );
}
