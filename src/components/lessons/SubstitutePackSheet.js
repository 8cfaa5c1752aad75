import { useState } from 'react';
import { LIMITS } from '../../config/limits';
import { useLocal } from '../../hooks/useLocal';
import { usePerCourse } from '../../hooks/useRecords';
import { preferenceKey } from '../../store/local';
import { selectStudents } from '../../store/selectors';
import { isDate } from '../../utils/common/dates';
import { substitutePack } from '../../utils/documents/lessonPages';
import { teachingDay } from '../../utils/lessons/classes';
import { lengthProblem } from '../../utils/records/fields';
import DateField from '../fields/DateField';
import TextField from '../fields/TextField';
import MenuSheet from '../sheets/MenuSheet';
import { pageItems } from '../sheets/pageItems';

const SUBSTITUTE_NOTE = preferenceKey('substituteNote');

export default function SubstitutePackSheet({ schedules, firstDate }) {
    const [date, setDate] = useState(firstDate);
    const [note = '', setNote] = useLocal(SUBSTITUTE_NOTE);
    const courseIds = schedules.map(({ course }) => course?.id);
    const students = usePerCourse(['students'], courseIds, selectStudents);
    const classes = isDate(date) ? teachingDay(schedules, date).filter(({ noClass }) => !noClass) : [];
    const dateProblem = classes.length === 0 && 'There are no classes that day.';
    const noteProblem = lengthProblem(note, LIMITS.note);
    const pack = () =>
        substitutePack({
            date,
            note,
            classes,
            studentsOf: (course) => students[courseIds.indexOf(course.id)],
        });
    return (
        <MenuSheet
            title="Substitute pack"
            subtitle="A day’s timetable, plans and blank rolls, and none of your private notes"
            top={
                <>
                    <DateField label="Day" error={dateProblem} value={date} onChange={setDate} />
                    <TextField
                        multiline
                        label="Note for the substitute"
                        hint="Kept on this device for next time."
                        error={noteProblem}
                        value={note}
                        onChange={setNote}
                    />
                </>
            }
            items={dateProblem || noteProblem ? [] : pageItems('the pack', pack)}
        />
    );
}
