import { useRecords } from '../../hooks/useRecords';
import { isEnrolledOn } from '../../utils/attendance/enrolment';
import { addToRoll } from '../../utils/attendance/rollEdits';
import { fullName, searchByName } from '../../utils/common/names';
import { countLabel, dotted } from '../../utils/common/text';
import { dayOffOn, isOnDay } from '../../utils/timetable/meetings';

/** The props of a Notice for each thing that she should know about this roll. */
export function useRollNotices({ roll, note, unlisted, change }, { course, date, today, query }) {
    const daysOff = useRecords('daysOff');
    const dayOff = dayOffOn(daysOff, date, course.id);
    const noClass = dayOff
        ? dotted('Marked as a day off', dayOff.label)
        : !roll && !isOnDay(course, daysOff, date) && 'This course has no class on this day';
    // On an older roll, those who joined since are rightly missing.
    const missing = query
        ? searchByName(unlisted, query)
        : unlisted.filter((student) => date === today && isEnrolledOn(student, date));

    return [
        noClass && { tone: 'late', icon: 'calendarOff', message: noClass },
        note && { tone: 'soft', icon: 'file', message: note },
        missing.length > 0 && {
            tone: 'primary',
            icon: 'addPerson',
            message: `${missing.length === 1 ? `${fullName(missing[0])} is` : `${countLabel(missing.length, 'student')} are`} not on this roll`,
            actions: [
                { label: 'Add to this roll', onPress: () => change((edits) => addToRoll(edits, missing)) },
            ],
        },
    ].filter(Boolean);
}
