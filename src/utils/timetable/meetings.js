import { daysBetween, isWithin, shiftDate, weekdayOf, weekStartOf } from '../common/dates';
import { comparePlain } from '../common/text';

// How long a course with no end date may go without a class before a search gives up.
const LONGEST_GAP_DAYS = 400;
const [MONDAY, SATURDAY, SUNDAY] = [1, 6, 7];

export const hasTimetable = (course) => course.slots?.length > 0;

export const alternatesWeeks = (course) =>
    Boolean(course.weekAOn) && Boolean(course.slots?.some((slot) => slot.week));

/** Counted from `weekAOn`, since week numbers repeat a parity after a 53-week year. */
export function weekLetter({ weekAOn, slots = [] }, date) {
    // From the timetable, not the locale, so that every device agrees.
    const meetsOn = (weekday) => slots.some((slot) => slot.weekday === weekday);
    const firstWeekday = meetsOn(SUNDAY) && !meetsOn(SATURDAY) ? SUNDAY : MONDAY;
    const weeks = daysBetween(weekStartOf(weekAOn, firstWeekday), weekStartOf(date, firstWeekday)) / 7;
    return weeks % 2 === 0 ? 'A' : 'B';
}

export const dayOffOn = (daysOff, date, courseId) =>
    daysOff.find(
        (dayOff) =>
            (!dayOff.courseId || dayOff.courseId === courseId) && isWithin(date, dayOff.from, dayOff.to),
    );

/** What the timetable says for that date, days off aside, earliest first. */
export function timetabledSlots(course, date) {
    if (!hasTimetable(course) || !isWithin(date, course.startsOn, course.endsOn)) return [];
    const weekday = weekdayOf(date);
    return course.slots
        .filter(
            (slot) =>
                slot.weekday === weekday &&
                (!slot.week || !course.weekAOn || slot.week === weekLetter(course, date)),
        )
        .sort((a, b) => comparePlain(a.start, b.start));
}

export const slotsOn = (course, daysOff, date) =>
    dayOffOn(daysOff, date, course.id) ? [] : timetabledSlots(course, date);

/** A course without a timetable is on every day that isn't off. */
export const isOnDay = (course, daysOff, date) =>
    hasTimetable(course)
        ? slotsOn(course, daysOff, date).length > 0
        : isWithin(date, course.startsOn, course.endsOn) && !dayOffOn(daysOff, date, course.id);

/** Yields each date from `from` on which the course has a timetabled class, until it ends. */
export function* meetingDates(course, daysOff, from) {
    if (!hasTimetable(course)) return;
    let date = course.startsOn > from ? course.startsOn : from;
    for (let gap = 0; gap < LONGEST_GAP_DAYS && isWithin(date, undefined, course.endsOn); gap += 1) {
        if (slotsOn(course, daysOff, date).length > 0) {
            gap = 0;
            yield date;
        }
        date = shiftDate(date, 1);
    }
}

/** The first { course, date, slot } after `today`, if any. */
export function nextClassAfter(courses, daysOff, today) {
    const firsts = courses.flatMap((course) => {
        const date = meetingDates(course, daysOff, shiftDate(today, 1)).next().value;
        return date ? { course, date, slot: slotsOn(course, daysOff, date)[0] } : [];
    });
    return firsts.sort((a, b) => comparePlain(a.date + a.slot.start, b.date + b.slot.start))[0];
}
