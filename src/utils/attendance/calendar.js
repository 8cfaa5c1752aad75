import { datesBetween, monthRange } from '../common/dates';
import { dayOffOn, hasTimetable, timetabledSlots } from '../timetable/meetings';
import { expectsRoll } from '../timetable/missedRolls';
import { rollOn } from './rolls';

/** A Map from each date of the month to its { roll, off, missed }. */
export function calendarDays({ course, daysOff, rolls, month, today }) {
    const { from, to } = monthRange(month);
    return new Map(
        datesBetween(from, to).map((date) => {
            const roll = rollOn(rolls, date);
            const wouldMeet = !hasTimetable(course) || timetabledSlots(course, date).length > 0;
            return [
                date,
                {
                    roll,
                    off: !roll && wouldMeet && Boolean(dayOffOn(daysOff, date, course.id)),
                    missed: !roll && date < today && expectsRoll(course, daysOff, date),
                },
            ];
        }),
    );
}
