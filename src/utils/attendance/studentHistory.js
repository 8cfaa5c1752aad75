import { weekdayOf } from '../common/dates';
import { groupBy, sumOf } from '../common/lists';
import { emptyCounts, isAway } from './rate';
import { statusIn } from './rolls';

const PATTERN_FROM_ABSENCES = 5;

/** How many classes in a row the student had missed by the end of these rolls. */
export function absenceRun(rolls, studentId) {
    let run = 0;
    for (let index = rolls.length - 1; index >= 0; index -= 1) {
        const status = statusIn(rolls[index], studentId);
        if (isAway(status)) run += 1;
        else if (status) break;
    }
    return run;
}

// A day stands out if it holds most of the absences and they are twice as likely there as on other days.
function standoutDay(weekdays) {
    const away = sumOf(weekdays, (day) => day.away);
    const classes = sumOf(weekdays, (day) => day.classes);
    if (away < PATTERN_FROM_ABSENCES || weekdays.length < 2) return undefined;
    return weekdays.find(
        (day) =>
            day.away * 2 > away &&
            day.away / day.classes >= (2 * (away - day.away)) / (classes - day.classes),
    );
}

export function studentHistory(allRolls, student) {
    const counts = emptyCounts();
    const rolls = allRolls
        .map((roll) => ({ ...roll, status: statusIn(roll, student.id) }))
        .filter(({ status }) => status);
    for (const { status } of rolls) counts[status] += 1;
    const weekdays = [...groupBy(rolls, ({ date }) => weekdayOf(date))]
        .map(([weekday, days]) => ({
            weekday,
            classes: days.length,
            away: days.filter(({ status }) => isAway(status)).length,
        }))
        .sort((a, b) => a.weekday - b.weekday);
    return {
        counts,
        exceptions: rolls
            .map(({ date, marks }) => ({ date, mark: marks.get(student.id) }))
            .filter(({ mark }) => mark && mark.status !== 'present')
            .reverse(),
        weekdays,
        pattern: standoutDay(weekdays),
        run: absenceRun(rolls, student.id),
    };
}
