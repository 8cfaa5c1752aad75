import { dateRangeLabel } from '../common/dateLabels';
import { datesBetween, shiftDate } from '../common/dates';
import { countLabel, dotted } from '../common/text';
import {
    alternatesWeeks,
    dayOffOn,
    nextClassAfter,
    timetabledSlots,
    weekLetter,
} from '../timetable/meetings';
import { dayOfClasses } from './classes';

const WEEKEND_DAYS = 2;

const cancelledOn = (schedules, daysOff, date) =>
    schedules.flatMap(({ course }) => {
        const dayOff = course && dayOffOn(daysOff, date, course.id);
        return dayOff && timetabledSlots(course, date).length > 0 ? { course, date, dayOff } : [];
    });

function timeOffOn(schedules, daysOff, date) {
    const dayOff = dayOffOn(daysOff, date);
    return dayOff ? [{ date, dayOff }] : cancelledOn(schedules, daysOff, date);
}

/** { days, shown, title, letter, summary } for the seven days from `from`. `shown` leaves out the empty days. */
export function buildWeek(schedules, daysOff, from) {
    const days = datesBetween(from, shiftDate(from, 6)).map((date) => ({
        date,
        classes: dayOfClasses(schedules, date),
        timeOff: timeOffOn(schedules, daysOff, date),
    }));
    const shown = days.filter(({ classes, timeOff }) => classes.length + timeOff.length > 0);
    const span = shown.length > 1 ? shown : days;
    const timetabled = days.flatMap(({ classes }) => classes.filter(({ slot }) => slot));
    const letters = new Set(
        schedules
            .filter(({ course }) => course && alternatesWeeks(course))
            .map(({ course }) => weekLetter(course, days[3].date)),
    );
    const letter = letters.size === 1 && `Week ${[...letters][0]}`;
    return {
        days,
        shown,
        letter,
        title: dotted(dateRangeLabel(span[0].date, span.at(-1).date), letter),
        summary:
            timetabled.length === 0
                ? 'No timetabled classes'
                : `${timetabled.filter(({ plan }) => plan).length} of ${countLabel(timetabled.length, 'class', 'classes')} planned`,
    };
}

/** A date in the week that the planner opens on: once this week's classes are over, the next. */
export function dateToPlan(courses, daysOff, today) {
    const next = nextClassAfter(courses, daysOff, shiftDate(today, -1))?.date;
    return next <= shiftDate(today, WEEKEND_DAYS) ? next : today;
}

/** The week's first day with a class that hasn't ended, or else its first with any. */
export function nextDayToTeach({ days }, { date: today, time }) {
    const taught = days.filter(({ classes }) => classes.length > 0);
    const isComing = ({ date, classes }) =>
        date > today || (date === today && classes.some(({ slot }) => !slot || slot.end > time));
    return (taught.find(isComing) ?? taught[0] ?? days[0]).date;
}
