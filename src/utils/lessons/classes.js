// A "schedule" is { course, daysOff, plans }. A "class" is { course, date, slot, plan }, where either of
// the last two may be missing.
import { isWithin } from '../common/dates';
import { comparePlain } from '../common/text';
import { hasTimetable, isOnDay, meetingDates, slotsOn } from '../timetable/meetings';
import { whenKey } from './order';

export const startOf = ({ slot, plan }) => slot?.start ?? plan?.start;

export const classKey = (entry) => `${entry.course?.id} ${entry.date} ${entry.slot?.start} ${entry.plan?.id}`;

/** Pairs slots with plans. A plan whose time is gone takes a free slot, and one left over stands alone. */
export function pairUp(slots, plans) {
    const exact = slots.map((slot) => plans.find((plan) => plan.start === slot.start));
    const loose = plans.filter((plan) => !slots.some((slot) => slot.start === plan.start));
    const pairs = slots.map((slot, index) => ({ slot, plan: exact[index] ?? loose.shift() }));
    return [
        ...pairs,
        ...plans.filter((plan) => !pairs.some((pair) => pair.plan === plan)).map((plan) => ({ plan })),
    ];
}

/** A course's classes on a date. Every plan of that date is among them, whatever the timetable says. */
export const classesOn = ({ course, daysOff, plans }, date) =>
    pairUp(
        course ? slotsOn(course, daysOff, date) : [],
        plans.filter((plan) => plan.date === date),
    ).map((pair) => ({ course, date, ...pair }));

const byTime = (classes) => classes.sort((a, b) => comparePlain(startOf(a) ?? '99', startOf(b) ?? '99'));

export const dayOfClasses = (schedules, date) =>
    byTime(schedules.flatMap((schedule) => classesOn(schedule, date)));

/** As `dayOfClasses`, and a course without a timetable is there even when it has no lesson. */
export const teachingDay = (schedules, date) =>
    byTime(
        schedules.flatMap((schedule) => {
            const { course, daysOff } = schedule;
            const classes = classesOn(schedule, date);
            if (!course) return classes;
            if (!isOnDay(course, daysOff, date)) return classes.map((entry) => ({ ...entry, noClass: true }));
            return classes.length > 0 ? classes : [{ course, date }];
        }),
    );

/** Yields the timetabled classes from a date and time on, in order. */
export function* classesFrom(schedule, { date: from, time }) {
    for (const date of meetingDates(schedule.course, schedule.daysOff, from)) {
        yield* classesOn(schedule, date).filter(
            ({ slot }) => slot && whenKey(date, slot.start) >= whenKey(from, time),
        );
    }
}

export function firstClasses(schedule, moment, count, accepts = () => true) {
    const found = [];
    for (const entry of classesFrom(schedule, moment)) {
        if (accepts(entry)) found.push(entry);
        if (found.length === count) break;
    }
    return found;
}

/** A lesson dated where its timetabled course has no class for it. */
export const isStranded = ({ course, slot, plan }) =>
    Boolean(plan && course) && hasTimetable(course) && !slot && isWithin(plan.date, course.slotsSince);

/** The class that Today leads with, and whether it is on `now`, `next` or `earlier`. */
export function leadingClass(classes, time, hasRoll) {
    const running = classes.filter(({ course, noClass }) => course && !noClass);
    const upcoming = running.find(({ slot }) => slot && slot.end > time);
    if (upcoming) return { entry: upcoming, when: upcoming.slot.start <= time ? 'now' : 'next' };
    const entry = running.find(({ course }) => !hasRoll(course)) ?? running.at(-1);
    return entry && { entry, when: entry.slot ? 'earlier' : 'today' };
}
