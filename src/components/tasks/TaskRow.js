import { useNavigation } from '@react-navigation/native';
import { useEdit } from '../../hooks/useEdit';
import { useCourse } from '../../hooks/useRecords';
import { saveRecord } from '../../store/edit';
import { dotted } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';
import { dueLabel, isOverdue } from '../../utils/tasks/tasks';
import Checkbox from '../common/Checkbox';
import Row from '../common/Row';
import Stack from '../common/Stack';

export default function TaskRow({ task, moment }) {
    const { navigate } = useNavigation();
    const { edit } = useEdit();
    const course = useCourse(task.courseId);
    const overdue = isOverdue(task, moment);
    return (
        <Stack row gap="none">
            <Checkbox
                label={`Done: ${task.title}`}
                value={task.done}
                onChange={(done) => edit(saveRecord('tasks', task, { done }), done && 'Task done')}
            />
            <Stack fill>
                <Row
                    plain
                    title={task.title}
                    tone={task.done ? 'soft' : 'text'}
                    subtitle={dotted(
                        overdue && 'Overdue',
                        dueLabel(task, moment.date),
                        course && courseTitle(course),
                    )}
                    subtitleTone={overdue ? 'absent' : 'soft'}
                    onPress={() => navigate('TaskEdit', { taskId: task.id })}
                />
            </Stack>
        </Stack>
    );
}
