import { useOpen } from '../../hooks/useOpen';
import { useRecords } from '../../hooks/useRecords';
import { useUnlogged } from '../../hooks/useUnlogged';
import { currentStudents } from '../../utils/attendance/enrolment';
import { nameAmong } from '../../utils/common/names';
import { countLabel } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';
import { changeNoticed } from '../../utils/dailyLog/dailyLog';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Section from '../common/Section';

/** A preschool course's unlogged children, and any whose log shows a change. */
export default function TodayLog({ course, students, today }) {
    const open = useOpen();
    const waiting = useUnlogged(course.id, today);
    const logs = useRecords('dailyLogs', course.id);
    const children = currentStudents(students, today);
    const changed = children.filter(({ id }) =>
        changeNoticed(logs.filter(({ studentId }) => studentId === id)),
    );
    const openLog = () => open.course(course.id, 'DailyLog');
    if (children.length === 0) return null;
    return (
        <Section
            title={`Daily log · ${courseTitle(course)}`}
            action={<Button variant="link" label="Pick a child" onPress={openLog} />}
        >
            {waiting.length > 0 ? (
                <Row
                    title={`${countLabel(waiting.length, 'child', 'children')} not logged yet`}
                    subtitle={waiting.map((child) => nameAmong(children, child)).join(', ')}
                    trailing={<Icon name="forward" />}
                    onPress={() => open.dailyLog(waiting[0], today)}
                />
            ) : (
                <Row plain icon="check" tone="present" title="Everyone is logged" onPress={openLog} />
            )}
            {changed.map((child) => (
                <Row
                    key={child.id}
                    title={nameAmong(children, child)}
                    trailing={<Pill tone="late" label="Change noticed" />}
                    onPress={() => open.student(child)}
                />
            ))}
        </Section>
    );
}
