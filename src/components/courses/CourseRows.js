import { LEVELS } from '../../config/choices';
import { useToday } from '../../hooks/useNow';
import { useOpen } from '../../hooks/useOpen';
import { usePerCourse } from '../../hooks/useRecords';
import { selectStudents } from '../../store/selectors';
import { currentStudents } from '../../utils/attendance/enrolment';
import { countLabel, dotted } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Row from '../common/Row';

export default function CourseRows({ courses }) {
    const open = useOpen();
    const today = useToday();
    const students = usePerCourse(
        ['students'],
        courses.map(({ id }) => id),
        selectStudents,
    );
    return (
        <Card rows>
            {courses.map((course, index) => (
                <Row
                    key={course.id}
                    course={course}
                    title={courseTitle(course)}
                    subtitle={dotted(
                        LEVELS[course.level],
                        countLabel(currentStudents(students[index], today).length, 'student'),
                        course.schoolYear,
                    )}
                    trailing={<Icon name="forward" tone="soft" />}
                    onPress={() => open.course(course.id)}
                />
            ))}
        </Card>
    );
}
