import { useOpen } from '../../hooks/useOpen';
import { useRecords } from '../../hooks/useRecords';
import { calendarDays } from '../../utils/attendance/calendar';
import { countsLabel, isBelowGoal, rateOf, shortRateLabel } from '../../utils/attendance/rate';
import MonthCalendar from './MonthCalendar';

const A_GOOD_DAY = 90;

function lookOf({ roll, off, missed }) {
    if (off) return { tone: 'soft', caption: 'Off', spoken: 'day off' };
    if (missed) return { outlined: true, caption: '?', spoken: 'no roll taken' };
    if (!roll) return {};
    const tone =
        (isBelowGoal(roll.counts) && 'absent') || (rateOf(roll.counts) < A_GOOD_DAY ? 'late' : 'present');
    return { tone, caption: shortRateLabel(roll.counts), spoken: countsLabel(roll.counts) };
}

export default function AttendanceCalendar({ course, rolls, month, onMonth, today }) {
    const open = useOpen();
    const days = calendarDays({ course, daysOff: useRecords('daysOff'), rolls, month, today });
    return (
        <MonthCalendar
            month={month}
            onMonth={onMonth}
            today={today}
            lookOf={(date) => lookOf(days.get(date))}
            onPick={(date) => open.roll(course.id, date)}
        />
    );
}
