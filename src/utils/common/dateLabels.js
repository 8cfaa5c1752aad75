// Dates and times as the device's locale writes them.
import { daysBetween, shiftDate, toLocalDate } from './dates';

const A_MONDAY = '2024-01-01';

// Building a formatter costs far more than using one, and a list repeats the same few dates.
function labeller(options, toMoment = toLocalDate) {
    const labels = new Map();
    let formatter;
    return (value) => {
        formatter ??= new Intl.DateTimeFormat(undefined, options);
        if (!labels.has(value)) labels.set(value, formatter.format(toMoment(value)));
        return labels.get(value);
    };
}

const onWeekday = (weekday) => toLocalDate(shiftDate(A_MONDAY, weekday - 1));

/** Thursday 21 January */
export const longDateLabel = labeller({ weekday: 'long', day: 'numeric', month: 'long' });
/** Thu 21 Jan */
export const shortDateLabel = labeller({ weekday: 'short', day: 'numeric', month: 'short' });
/** 21 Jan */
export const dayMonthLabel = labeller({ day: 'numeric', month: 'short' });
/** 21 Jan 2027 */
export const fullDateLabel = labeller({ day: 'numeric', month: 'short', year: 'numeric' });
/** Jan */
export const shortMonthLabel = labeller({ month: 'short' });
/** January 2027 */
export const monthLabel = labeller({ month: 'long', year: 'numeric' }, (month) => toLocalDate(`${month}-01`));
/** 9:45, or 9:45 AM */
export const timeLabel = labeller({ hour: 'numeric', minute: '2-digit' }, (time) =>
    toLocalDate(A_MONDAY, time),
);

export const weekdayLabel = labeller({ weekday: 'long' }, onWeekday);
export const shortWeekdayLabel = labeller({ weekday: 'short' }, onWeekday);
export const weekdayLetter = labeller({ weekday: 'narrow' }, onWeekday);

const NEARBY_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const HALF_A_YEAR = 183;

/** Today, Tomorrow or Yesterday; else Thu 21 Jan, with the year once it could be mistaken. */
export function relativeDateLabel(date, today) {
    const distance = daysBetween(today, date);
    return NEARBY_DAYS[distance] ?? (Math.abs(distance) < HALF_A_YEAR ? shortDateLabel : fullDateLabel)(date);
}

// Hermes has no Intl formatRange.
export const dateRangeLabel = (from, to, label = dayMonthLabel) =>
    from === to ? label(from) : `${label(from)} – ${label(to)}`;
