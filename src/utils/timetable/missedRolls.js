import { isEnrolledOn } from '../attendance/enrolment';
import { dateOf, datesBetween, shiftDate } from '../common/dates';
import { slotsOn } from './meetings';

const LOOK_BACK_DAYS = 14;

export const recentRange = (today) => ({ from: shiftDate(today, -LOOK_BACK_DAYS), to: today });

const meetsSince = (course, slot) => slot.since ?? course.slotsSince ?? dateOf(course.createdAt);

/** A course's fields for new `slots`. A weekday that it already met on remembers since when. */
export const changedTimetable = (course, slots, today) => ({
    slotsSince: today,
    slots: slots.map((slot) => {
        const former = course.slots?.find(
            ({ weekday, week }) => weekday === slot.weekday && (!week || week === slot.week),
        );
        return { ...slot, since: former && meetsSince(course, former) };
    }),
});

/** A timetable says nothing about the days before it was set. */
export const expectsRoll = (course, daysOff, date) =>
    slotsOn(course, daysOff, date).some((slot) => date >= meetsSince(course, slot));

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
