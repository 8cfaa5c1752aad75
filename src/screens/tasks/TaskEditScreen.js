import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../components/common/Button';
import Columns from '../../components/common/Columns';
import FormScreen from '../../components/common/FormScreen';
import MissingScreen from '../../components/common/MissingScreen';
import CourseField from '../../components/fields/CourseField';
import DateField from '../../components/fields/DateField';
import TextField from '../../components/fields/TextField';
import { useLeaveGuard } from '../../components/sheets/useLeaveGuard';
import { useOverlays } from '../../context/OverlayContext';
import { useEdit } from '../../hooks/useEdit';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { deleteRecord, saveRecord } from '../../store/edit';
import { problemsOf } from '../../utils/records/fields';
import { joinDue, splitDue } from '../../utils/tasks/tasks';

export default function TaskEditScreen({ params }) {
    const dispatch = useDispatch();
    const { toast } = useOverlays();
    const { edit } = useEdit();
    const today = useToday();
    const task = useRecords('tasks').find(({ id }) => id === params.taskId);
    const [missing] = useState(params.taskId && !task);
    const form = useForm({
        initial: { title: task?.title ?? '', courseId: task?.courseId, ...splitDue(task?.dueAt) },
        validate: ({ title }) => problemsOf('tasks', { title }),
        async onSubmit({ title, courseId, date, time }) {
            await dispatch(
                saveRecord('tasks', task, {
                    title,
                    courseId,
                    dueAt: joinDue(date ?? (time && today), time),
                    done: task?.done ?? false,
                }),
            );
            toast('Task saved');
            leave();
        },
    });
    const leave = useLeaveGuard(form.dirty);
    const remove = async () => (await edit(deleteRecord('tasks', task), 'Task deleted')) && leave();

    if (missing) return <MissingScreen what="task" />;
    return (
        <FormScreen title={task ? 'Edit task' : 'New task'} form={form} submitLabel="Save task">
            <TextField
                label="Title"
                autoFocus={!task}
                onSubmitEditing={() => form.submit()}
                {...form.field('title')}
            />
            <Columns>
                <DateField
                    optional
                    label="Due date"
                    value={form.values.date}
                    onChange={(date) => form.set({ date, time: date && form.values.time })}
                />
                <DateField optional mode="time" label="Due time" {...form.field('time')} />
            </Columns>
            <CourseField {...form.field('courseId')} />
            {task && <Button variant="danger" icon="trash" label="Delete task" onPress={remove} />}
        </FormScreen>
    );
}
