import { dateRangeLabel } from '../common/dateLabels';
import { datesBetween, shiftDate } from '../common/dates';
import { countLabel, dotted } from '../common/text';
import { alternatesWeeks, dayOffOn, weekLetter } from '../timetable/meetings';
import { dayOfClasses } from './classes';

/** { days, shown, title, summary } for the seven days from `from`. `shown` leaves out the empty days. */
export function buildWeek(schedules, daysOff, from) {
    const days = datesBetween(from, shiftDate(from, 6)).map((date) => ({
        date,
        classes: dayOfClasses(schedules, date),
        dayOff: dayOffOn(daysOff, date),
    }));
    const shown = days.filter(({ classes, dayOff }) => classes.length > 0 || dayOff);
    const span = shown.length > 1 ? shown : days;
    const timetabled = days.flatMap(({ classes }) => classes.filter(({ slot }) => slot));
    const letters = new Set(
        schedules
            .filter(({ course }) => course && alternatesWeeks(course))
            .map(({ course }) => weekLetter(course, days[3].date)),
    );
    return {
        days,
        shown,
        title: dotted(
            dateRangeLabel(span[0].date, span.at(-1).date),
            letters.size === 1 && `Week ${[...letters][0]}`,
        ),
        summary:
            timetabled.length === 0
                ? 'No timetabled classes'
                : `${timetabled.filter(({ plan }) => plan).length} of ${countLabel(timetabled.length, 'class', 'classes')} planned`,
    };
}
