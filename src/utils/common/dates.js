// Calendar dates are YYYY-MM-DD strings and months YYYY-MM, so both compare and sort as text.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getISODay } from 'date-fns/getISODay';
import { startOfWeek } from 'date-fns/startOfWeek';

const pad = (number, width = 2) => String(number).padStart(width, '0');

/** Local noon on that date, which exists even where daylight saving skips midnight. */
export const toLocalDate = (date, time = '12:00') => new Date(`${date}T${time}:00`);

/** The calendar date of a Date or a timestamp, in the device's time zone. */
export function dateOf(moment) {
    const local = new Date(moment);
    return `${pad(local.getFullYear(), 4)}-${pad(local.getMonth() + 1)}-${pad(local.getDate())}`;
}

export function timeOf(moment) {
    const local = new Date(moment);
    return `${pad(local.getHours())}:${pad(local.getMinutes())}`;
}

export const isDate = (value) => /^\d{4}-\d\d-\d\d$/.test(value) && dateOf(toLocalDate(value)) === value;

export const isTime = (value) => typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);

export const shiftDate = (date, days) => dateOf(addDays(toLocalDate(date), days));

export const daysBetween = (from, to) => differenceInCalendarDays(toLocalDate(to), toLocalDate(from));

/** Every date from `from` to `to`, both included. */
export const datesBetween = (from, to) =>
    from > to ? [] : eachDayOfInterval({ start: toLocalDate(from), end: toLocalDate(to) }).map(dateOf);

/** Both ends are included, and a missing end is open. */
export const isWithin = (date, from, to) => (!from || date >= from) && (!to || date <= to);

export const orderProblem = (from, to) => (to < from ? 'This is before the start' : undefined);

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (date) => getISODay(toLocalDate(date));

export const weekStartOf = (date, firstWeekday) =>
    dateOf(startOfWeek(toLocalDate(date), { weekStartsOn: firstWeekday % 7 }));

export const weekdaysFrom = (firstWeekday) =>
    Array.from({ length: 7 }, (_, index) => ((firstWeekday + index - 1) % 7) + 1);

export const dayOfMonth = (date) => Number(date.slice(8));

export const monthOf = (date) => date.slice(0, 7);

export const shiftMonth = (month, months) => monthOf(dateOf(addMonths(toLocalDate(`${month}-01`), months)));

export const monthRange = (month) => ({
    from: `${month}-01`,
    to: dateOf(endOfMonth(toLocalDate(`${month}-01`))),
});

export const minutesOfDay = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const timeAtMinute = (minutes) => `${pad(Math.floor(minutes / 60) % 24)}:${pad(minutes % 60)}`;
