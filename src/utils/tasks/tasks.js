import { relativeDateLabel, timeLabel } from '../common/dateLabels';
import { comparePlain, compareText } from '../common/text';

export function splitDue(dueAt) {
    const [date, time] = dueAt?.split('T') ?? [];
    return { date, time };
}

export const joinDue = (date, time) => (date && time ? `${date}T${time}` : date);

// A task with no time is due at the end of its day, and one with no date after all others.
function dueKey({ dueAt }) {
    const { date = '9999', time = '24:00' } = splitDue(dueAt);
    return joinDue(date, time);
}

export const openTasks = (tasks) =>
    tasks
        .filter(({ done }) => !done)
        .sort((a, b) => comparePlain(dueKey(a), dueKey(b)) || compareText(a.title, b.title));

export const doneTasks = (tasks) =>
    tasks.filter(({ done }) => done).sort((a, b) => b.updatedAt - a.updatedAt);

export const isOverdue = (task, { date, time }) => !task.done && dueKey(task) < joinDue(date, time);

export function dueLabel({ dueAt }, today) {
    const { date, time } = splitDue(dueAt);
    return date && [relativeDateLabel(date, today), time && timeLabel(time)].filter(Boolean).join(' ');
}
