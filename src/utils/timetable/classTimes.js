// The timetable as a teacher enters it: one "class time" is a start and end shared by several weekdays.
import { LIMITS } from '../../config/limits';
import { timeLabel } from '../common/dateLabels';
import { isTime, minutesOfDay, timeAtMinute } from '../common/dates';
import { groupBy } from '../common/lists';
import { lengthProblem } from '../records/fields';

export const toClassTimes = (slots = []) =>
    [
        ...groupBy(slots, ({ start, end, label, week }) =>
            JSON.stringify([start, end, label, week]),
        ).values(),
    ].map((group) => {
        const { weekday, since, ...shared } = group[0];
        return { ...shared, weekdays: group.map((slot) => slot.weekday) };
    });

export const toSlots = (classTimes) =>
    classTimes.flatMap(({ weekdays, ...shared }) =>
        [...weekdays].sort().map((weekday) => ({ weekday, ...shared })),
    );

const clash = (a, b) =>
    a.weekdays.some((weekday) => b.weekdays.includes(weekday)) &&
    (!a.week || !b.week || a.week === b.week) &&
    a.start < b.end &&
    b.start < a.end;

/** The courses that meet at the same time. That may be meant, so it is no error. */
export const overlappingCourses = (classTime, courses) =>
    courses.filter(({ slots }) => toClassTimes(slots).some((other) => clash(classTime, other)));

export function classTimeProblems(classTime, others) {
    const { weekdays, start, end, label = '' } = classTime;
    if (weekdays.length === 0) return { weekdays: 'Pick at least one day' };
    if (!isTime(start) || !isTime(end)) return { end: 'Pick a start and an end' };
    if (end <= start) return { end: 'The class must end after it starts' };
    return others.some((other) => clash(classTime, other))
        ? { end: 'This overlaps another class of this course' }
        : { label: lengthProblem(label, LIMITS.label) };
}

export const slotMinutes = ({ start, end }) => minutesOfDay(end) - minutesOfDay(start);

export const slotTimesLabel = ({ start, end }) => `${timeLabel(start)}–${timeLabel(end)}`;

/** The same length of class from another start. */
export const startingAt = (start, minutes) => ({
    start,
    end: start && timeAtMinute(minutesOfDay(start) + minutes),
});

export const followingClassTime = (previous = { start: '08:15', end: '09:00' }) => ({
    weekdays: [],
    ...startingAt(previous.end, slotMinutes(previous)),
});
