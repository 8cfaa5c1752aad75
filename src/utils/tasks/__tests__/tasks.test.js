import { isOverdue, openTasks } from '../tasks';

test('open tasks sort by due time, with undated ones last', () => {
    const tasks = [undefined, '2027-01-11', '2027-01-11T09:00', '2027-01-10'].map((dueAt, index) => ({
        title: String(index),
        dueAt,
    }));
    expect(openTasks([...tasks, { done: true }]).map(({ title }) => title)).toEqual(['3', '2', '1', '0']);
});

test('a task with no time is not overdue until its day is over', () => {
    expect(
        ['2027-01-11', '2027-01-11T09:00', undefined].map((dueAt) =>
            isOverdue({ dueAt }, { date: '2027-01-11', time: '23:59' }),
        ),
    ).toEqual([false, true, false]);
});
