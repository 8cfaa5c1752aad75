import { useState } from 'react';
import { usePerCourse } from '../../hooks/useRecords';
import { selectStudents } from '../../store/selectors';
import { isDate } from '../../utils/common/dates';
import { substitutePack, weekPage } from '../../utils/documents/lessonPages';
import { teachingDay } from '../../utils/lessons/classes';
import DateField from '../fields/DateField';
import MenuSheet from '../sheets/MenuSheet';
import { pageItems } from '../sheets/pageItems';

export default function HandOverSheet({ week, schedules, firstDate }) {
    const [date, setDate] = useState(firstDate);
    const courseIds = schedules.map(({ course }) => course?.id);
    const students = usePerCourse(['students'], courseIds, selectStudents);
    const classes = isDate(date) ? teachingDay(schedules, date).filter(({ noClass }) => !noClass) : [];
    const pack = () =>
        substitutePack({ date, classes, studentsOf: (course) => students[courseIds.indexOf(course.id)] });
    return (
        <MenuSheet
            title="Print or hand over"
            subtitle={week.title}
            items={[
                ...pageItems('the week', () => weekPage(week.days)),
                ...(classes.length > 0 ? pageItems('a substitute pack', pack) : []),
            ]}
        >
            <DateField
                label="Day for the substitute pack"
                hint="It holds that day’s timetable, plans and blank rolls, and none of your private notes."
                error={classes.length === 0 && 'There are no classes that day.'}
                value={date}
                onChange={setDate}
            />
        </MenuSheet>
    );
}
