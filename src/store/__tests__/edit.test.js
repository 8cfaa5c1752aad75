import { openDevice } from '../../../test/support/device';
import { NO_EDITS } from '../../utils/attendance/rollEdits';
import { deleteRoll, saveRoll } from '../changes/attendance';
import { addStudents } from '../changes/students';
import { patch, put, remove } from '../edit';
import { exportRecords } from '../exportRecords';
import { draftKey, logDraftKey, setLocal } from '../local';
import { selectRolls } from '../selectors';
import { sweep } from '../sweep';

const DAY = '2026-01-12';
let device;
beforeEach(async () => {
    device = await openDevice();
});
const rollOf = (course) => selectRolls(device.getState(), course.id)[0];

test('a roll of 30 with 3 away is four records, in one small file', async () => {
    const { course, students } = await device.addClass(30);
    const written = [];
    device.folder.beforeChange = (name) => written.push(name);
    const { undo } = await device.takeRoll(course, DAY, students.slice(0, 3));
    expect(undo).toHaveLength(4);
    expect(written.filter((name) => !name.startsWith('ledger'))).toEqual([
        `attendance.${course.id}.2026-01.a.json`,
    ]);
    expect(rollOf(course).counts).toEqual({ present: 27, absent: 3, late: 0, excused: 0 });
});

test('saving an old roll again keeps the leaver and leaves the joiner out', async () => {
    const {
        course,
        students: [leaver, other],
    } = await device.addClass(2);
    await device.takeRoll(course, DAY, [leaver]);
    await device.edit(patch('students', leaver, { leftOn: '2026-01-20', active: false }));
    await device.dispatch(addStudents(course.id, [{ firstName: 'New', lastName: 'Child' }]));
    await device.takeRoll(course, DAY);
    expect(rollOf(course).studentIds).toEqual([other.id, leaver.id]);
    expect(rollOf(course).marks.get(leaver.id).status).toBe('absent');
});

test('a roll is refused for a future date', async () => {
    const { course } = await device.addClass(1);
    await expect(device.dispatch(saveRoll(course.id, '2999-01-01', NO_EDITS))).rejects.toThrow(
        'hasn’t come yet',
    );
});

test('marks without a session count for nothing, and a new roll resets them', async () => {
    const { course, students } = await device.addClass(2);
    await device.takeRoll(course, DAY, students);
    await device.edit(remove('attendanceSessions', rollOf(course).session));
    expect(rollOf(course)).toBeUndefined();
    await device.takeRoll(course, DAY, [students[0]]);
    expect(rollOf(course).counts).toMatchObject({ present: 1, absent: 1 });
});

test('undoing a deleted roll brings back its marks', async () => {
    const { course, students } = await device.addClass(2);
    await device.takeRoll(course, DAY, [students[0]]);
    const { undo } = await device.dispatch(deleteRoll(rollOf(course)));
    expect(await device.list('attendanceMarks', course.id)).toEqual([]);
    await device.edit(...undo);
    expect(rollOf(course).counts.absent).toBe(1);
});

test('an edit loads its file first, so it never writes over records it has not read', async () => {
    const { course, students } = await device.addClass(2);
    await device.takeRoll(course, DAY, [students[0]]);
    device = await device.restart();
    await device.add('attendanceSessions', { courseId: course.id, date: '2026-01-13', studentIds: [] });
    expect(await (await device.restart()).list('attendanceSessions', course.id)).toHaveLength(2);
});

test('a patch keeps fields that changed since the record was read', async () => {
    const task = await device.addTask('Old');
    await device.edit(patch('tasks', task, { done: true }));
    await device.edit(patch('tasks', task, { title: 'New' }));
    expect(await device.list('tasks')).toMatchObject([{ title: 'New', done: true }]);
});

test('one bad change refuses the whole edit', async () => {
    await expect(
        device.edit(
            put('tasks', { title: 'Fine', done: false }),
            put('tasks', { title: 'x'.repeat(201), done: false }),
        ),
    ).rejects.toThrow('at most 200');
    expect(await device.list('tasks')).toEqual([]);
});

test('a course holds at most 1,000 students', async () => {
    const { course } = await device.addClass(1000);
    await expect(
        device.dispatch(addStudents(course.id, [{ firstName: 'One', lastName: 'More' }])),
    ).rejects.toThrow('1,000');
});

test('a deleted child’s unfinished log goes too', async () => {
    const { students } = await device.addClass(2);
    for (const child of students)
        await device.dispatch(
            setLocal(logDraftKey(child, DAY), { studentId: child.id, notes: 'Bumped knee' }),
        );
    await device.edit(remove('students', students[0]));
    await device.dispatch(sweep());
    expect(Object.keys((await device.restart()).getState().local)).toEqual([logDraftKey(students[1], DAY)]);
});

test('deleting a course hides its records at once, and the sweep leaves only tombstones, even after a restart', async () => {
    const { course, students } = await device.addClass(2);
    await device.takeRoll(course, DAY, students);
    await device.add('daysOff', { from: DAY, to: DAY, label: '', courseId: course.id });
    const holiday = await device.add('daysOff', { from: DAY, to: DAY, label: '' });
    const task = await device.add('tasks', { title: 'Stays', done: false, courseId: course.id });
    await device.dispatch(setLocal(draftKey('roll', course.id, DAY), NO_EDITS));
    await device.edit(remove('courses', course));
    expect(await device.list('attendanceMarks', course.id)).toEqual([]);
    await expect(device.takeRoll(course, DAY)).rejects.toThrow('deleted');

    device = await device.restart();
    await device.dispatch(sweep());
    expect(Object.values(await device.everything()).filter(({ deleted }) => !deleted)).toEqual([
        holiday,
        task,
    ]);
    expect(device.getState().local).toEqual({});
    expect((await device.dispatch(exportRecords())).records.tasks).toEqual([
        { id: task.id, title: 'Stays', done: false, updatedAt: task.updatedAt },
    ]);
});

test('the sweep spares a record whose parent has merely not arrived', async () => {
    const { course, students } = await device.addClass(1);
    await device.add('observations', {
        courseId: course.id,
        studentId: 'notyet',
        text: 'Kept',
        aiAssisted: false,
    });
    await device.edit(remove('students', students[0]));
    await device.dispatch(sweep());
    expect(await device.list('observations', course.id)).toHaveLength(1);
});
