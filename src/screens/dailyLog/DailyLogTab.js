import { useState } from 'react';
import DateStepper from '../../components/attendance/DateStepper';
import Avatar from '../../components/common/Avatar';
import Button from '../../components/common/Button';
import CardList from '../../components/common/CardList';
import IconButton from '../../components/common/IconButton';
import Pill from '../../components/common/Pill';
import Row from '../../components/common/Row';
import ScreenBody from '../../components/common/ScreenBody';
import NoStudents from '../../components/students/NoStudents';
import { useOpenCourse } from '../../context/CourseContext';
import { useDraftList } from '../../hooks/useLocal';
import { useToday } from '../../hooks/useNow';
import { useOpen } from '../../hooks/useOpen';
import { useRecords, useStudents } from '../../hooks/useRecords';
import { useUnlogged } from '../../hooks/useUnlogged';
import { logDraftKey } from '../../store/local';
import { isEnrolledOn } from '../../utils/attendance/enrolment';
import { relativeDateLabel } from '../../utils/common/dateLabels';
import { groupBy } from '../../utils/common/lists';
import { fullName } from '../../utils/common/names';
import { comparePlain, countLabel } from '../../utils/common/text';
import { changeNoticed, logSummary } from '../../utils/dailyLog/dailyLog';

export default function DailyLogTab() {
    const course = useOpenCourse();
    const open = useOpen();
    const today = useToday();
    const [date = today, setDate] = useState();
    const students = useStudents(course.id);
    const logs = useRecords('dailyLogs', course.id);
    const waiting = useUnlogged(course.id, date);
    const started = useDraftList('log').map(({ key }) => key);
    if (students.length === 0)
        return (
            <ScreenBody>
                <NoStudents course={course} />
            </ScreenBody>
        );

    const byChild = groupBy(logs, ({ studentId }) => studentId);
    function childRow(student) {
        const history = byChild.get(student.id) ?? [];
        const log = history.find((each) => each.date === date);
        return (
            <Row
                leading={<Avatar student={student} />}
                title={fullName(student)}
                subtitle={
                    (started.includes(logDraftKey(student, date)) && 'Started, not saved yet') ||
                    (log && logSummary(log)) ||
                    (waiting.includes(student) ? 'Not logged yet' : 'Away')
                }
                trailing={changeNoticed(history) && <Pill tone="late" label="Change noticed" />}
                action={
                    <IconButton
                        bare
                        icon="calendarClock"
                        label={`History of ${fullName(student)}`}
                        onPress={() => open.student(student)}
                    />
                }
                onPress={() => open.dailyLog(student, date)}
            />
        );
    }

    const children = students
        .filter((student) => isEnrolledOn(student, date))
        .map((student) => ({ id: student.id, render: () => childRow(student) }));
    const days = [...groupBy(logs, (log) => log.date)]
        .sort(([a], [b]) => comparePlain(b, a))
        .map(([day, entries]) => ({
            id: day,
            render: () => (
                <Row
                    title={relativeDateLabel(day, today)}
                    subtitle={countLabel(entries.length, 'entry', 'entries')}
                    onPress={() => setDate(day)}
                />
            ),
        }));

    return (
        <ScreenBody
            list
            footer={
                <Button
                    grow
                    label={waiting.length > 0 ? `Log ${waiting[0].firstName}` : 'Everyone is logged'}
                    disabled={waiting.length === 0}
                    onPress={() => open.dailyLog(waiting[0], date)}
                />
            }
        >
            <CardList
                key={date}
                header={<DateStepper date={date} today={today} onChange={setDate} />}
                sections={[{ data: children }, { title: 'History', data: days }]}
                renderItem={({ render }) => render()}
                rowsInView={10}
            />
        </ScreenBody>
    );
}
