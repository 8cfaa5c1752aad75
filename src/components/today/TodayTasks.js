import { useNavigation } from '@react-navigation/native';
import { useRecords } from '../../hooks/useRecords';
import { openTasks } from '../../utils/tasks/tasks';
import Button from '../common/Button';
import Row from '../common/Row';
import Section from '../common/Section';
import TaskRow from '../tasks/TaskRow';

const SHOWN = 5;

export default function TodayTasks({ moment }) {
    const { navigate } = useNavigation();
    const tasks = openTasks(useRecords('tasks'));
    return (
        <Section
            title="Tasks"
            action={<Button variant="link" label="New task" onPress={() => navigate('TaskEdit')} />}
        >
            {tasks.length === 0 && <Row plain tone="soft" title="No open tasks" />}
            {tasks.slice(0, SHOWN).map((task) => (
                <TaskRow key={task.id} task={task} moment={moment} />
            ))}
            {tasks.length > SHOWN && (
                <Row tone="primary" title={`See all ${tasks.length}`} onPress={() => navigate('Tasks')} />
            )}
        </Section>
    );
}
