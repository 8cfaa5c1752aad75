import { useMemo } from 'react';
import Button from '../../components/common/Button';
import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import TaskRow from '../../components/tasks/TaskRow';
import { useMoment } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { doneTasks, openTasks } from '../../utils/tasks/tasks';

export default function TasksScreen({ navigation }) {
    const moment = useMoment();
    const tasks = useRecords('tasks');
    const sections = useMemo(
        () => [
            { title: 'Open', data: openTasks(tasks) },
            { title: 'Done', data: doneTasks(tasks) },
        ],
        [tasks],
    );
    return (
        <Screen
            large
            list
            title="Tasks"
            actions={<Button icon="plus" label="New task" onPress={() => navigation.navigate('TaskEdit')} />}
        >
            <CardList
                header={
                    sections[0].data.length === 0 && (
                        <EmptyState
                            icon="tasks"
                            title="Nothing to do"
                            message="Tap New task to add one. Open tasks show on Today too, soonest first."
                        />
                    )
                }
                sections={sections}
                renderItem={(task) => <TaskRow task={task} moment={moment} />}
            />
        </Screen>
    );
}
